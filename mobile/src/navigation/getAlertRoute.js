/** Returns the `navigate` arguments for an alert. An administrator's alert from another site has nothing to open on the phone. */
export function getAlertRoute({ stop, checkId }) {
  if (stop) return ['StopDetail', { stopId: stop.id }];
  return checkId ? ['Record', { checkId }] : null;
}
