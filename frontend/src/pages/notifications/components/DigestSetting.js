export function DigestSetting() {
  return null;
}
