export function EmployeeAbsencesSection() {
  return null;
}
