import { DAY_MS, HOUR_MS, MINUTE_MS } from '@midrail/rules';

// About the length of a submit and its uploads, so that kills land inside both.
const MAX_STEPS_BEFORE_KILL = 120;

export function scheduleKill({ random }, phone) {
  phone.scheduleKill(random.drawInteger(1, MAX_STEPS_BEFORE_KILL));
}

export function changeNetwork({ random }, phone) {
  return phone.setOnline(random.drawBoolean(0.65));
}

export function changeHardwareFaults({ random }, { hardware }) {
  hardware.isDiskFull = random.drawBoolean(0.15);
  hardware.isKeychainLocked = random.drawBoolean(0.2);
}

export function setWallTime({ random }, phone) {
  const nowMs = Date.now();
  phone.clock.setWallTime(random.pickItem([0, nowMs - DAY_MS, nowMs, nowMs + HOUR_MS, nowMs + 365 * DAY_MS]));
}

export function waitInForeground(_simulation, phone) {
  return phone.clock.advanceTime(30_000);
}

export async function waitInBackground({ random }, phone) {
  await phone.setForeground(false);
  await phone.clock.advanceTime(random.pickItem([3 * MINUTE_MS, 3 * HOUR_MS]));
  await phone.app.syncAllUsers();
  // Not awaited, so that the next action overlaps this sync.
  phone.setForeground(true);
}

export function deletePhotoFile({ random, expected }, phone) {
  const photo = random.pickItem(
    phone.queryRows("SELECT id, file_name FROM photos WHERE upload_state = 'pending'"),
  );
  if (!photo) return;
  phone.hardware.documentFiles.delete(photo.file_name);
  expected.deletedPhotoIds.add(photo.id);
}
