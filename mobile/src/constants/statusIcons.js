export const OUTCOME_ICONS = { pass: 'check', fail: 'x', noted: 'x', na: 'minus', missing: 'circle' };
export const RESULT_ICONS = { pass: 'check-circle', fail: 'alert-triangle', stopped: 'alert-octagon' };
export const STOP_STATUS_ICONS = { open: 'alert-octagon', resumed: 'play-circle', resolved: 'check-circle' };
export const ASSET_ICONS = { equipment: 'tool', machinery: 'settings', location: 'map-pin', software: 'cpu' };
