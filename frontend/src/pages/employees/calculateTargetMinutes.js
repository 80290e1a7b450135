/** Returns the weekly target of a contract outside any season. */
export function calculateTargetMinutes(contract) {
  return Math.round((contract.weekly_hours * 60 * contract.workload_pct) / 100);
}
