/** Joins the non-empty `parts` for a subtitle. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name) {
  const initials = name.split(/\s+/).map((word) => word.match(/[\p{L}\p{N}]/u)?.[0]);
  return initials.filter(Boolean).slice(0, 2).join('').toUpperCase();
}
