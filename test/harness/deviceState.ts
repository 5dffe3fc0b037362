import { createOcrPage } from '../fixtures/ocr/createOcrPage';

/** Makes text recognition find `text` on every image from now on. */
export function setPageText(device, text) {
  device.ocr.lines = createOcrPage([text]).lines;
}

/** While `isFull`, every write to the database or to a stored file fails. */
export function setStorageFull(device, isFull) {
  device.fileStorage.isFull = isFull;
  device.connection.sqlite.exec(`PRAGMA query_only = ${isFull}`);
}

export function grantPremium(device) {
  device.billing.entitlement = { isPremium: true, expiresAt: null };
}

export function revokePremium(device) {
  device.billing.entitlement = { isPremium: false, expiresAt: null };
}
