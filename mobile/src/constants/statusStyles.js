export const OUTCOME_STYLES = {
  pass: { icon: 'check', tone: 'success' },
  fail: { icon: 'x', tone: 'danger' },
  noted: { icon: 'x', tone: 'warning' },
  na: { icon: 'minus', tone: 'neutral' },
  missing: { icon: 'circle', tone: 'neutral' },
};

export const RESULT_ICONS = { pass: 'check-circle', fail: 'alert-triangle', stopped: 'alert-octagon' };

export const STOP_STATUS_STYLES = {
  open: { icon: 'alert-octagon', tone: 'danger' },
  resumed: { icon: 'play-circle', tone: 'warning' },
  resolved: { icon: 'check-circle', tone: 'success' },
};

export const SEVERITY_TONES = { low: 'neutral', medium: 'warning', high: 'danger', critical: 'danger' };

export const ASSET_ICONS = { equipment: 'tool', machinery: 'settings', location: 'map-pin', software: 'cpu' };
