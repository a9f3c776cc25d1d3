/** The failure modes of the fakes, with their labels in the dev menu. */
export const FAULT_LABELS = {
  databaseOpen: 'Database fails to open',
  databaseRead: 'Database reads fail',
  databaseWrite: 'Database writes fail',
  fileWrite: 'File writes fail',
  lowStorage: 'Storage is reported as low',
  diskFull: 'File writes run out of space',
  backupSlow: 'Backups pause halfway for 5 seconds',
  cameraDenied: 'Camera permission is denied',
  cameraUnavailable: 'Device has no camera',
  captureFailed: 'Captures fail',
  unreadableImage: 'Picked files are not images',
  photoLibraryDenied: 'Saving to the photo library is denied',
  offline: 'No network',
  storeUnavailable: 'Store is unavailable',
  storeSlow: 'Store answers after 25 seconds',
  purchaseRefused: 'Purchases are refused',
  purchaseCancelled: 'Purchases are cancelled',
  purchasePending: 'Purchases stay pending',
} as const;

export type Fault = keyof typeof FAULT_LABELS;

/** The active faults. A fake reads the set on every call, so a change applies at once. */
export type Faults = Set<Fault>;

export function setFault(faults: Faults, fault: Fault, isActive: boolean): void {
  if (isActive) faults.add(fault);
  else faults.delete(fault);
}
