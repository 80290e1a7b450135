import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one id for the record that a form creates, so that a retry cannot create a second. */
export function useClientId() {
  return useState(() => randomUUID())[0];
}
