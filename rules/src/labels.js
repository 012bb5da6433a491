export const RESULT_LABELS = { pass: 'Pass', fail: 'Fail', stopped: 'Stopped' };
export const STOP_STATUS_LABELS = { open: 'Open', resumed: 'Resumed', resolved: 'Resolved' };
export const STOP_STATUS_TONES = { open: 'danger', resumed: 'warning', resolved: 'success' };
export const SEVERITY_TONES = { low: 'neutral', medium: 'warning', high: 'danger', critical: 'danger' };
export const SEVERITY_LABELS = { low: 'Low', medium: 'Medium', high: 'High', critical: 'Critical' };
export const QUESTION_TYPE_LABELS = { yesNoNa: 'Yes, No or N/A', number: 'Reading', text: 'Text' };
export const ROLE_LABELS = { worker: 'Worker', supervisor: 'Supervisor', controlOwner: 'Control owner' };
export const EMPLOYMENT_LABELS = { staff: 'Staff', contractor: 'Contractor' };
export const RECURRENCE_LABELS = { daily: 'Daily', weekly: 'Weekly', monthly: 'Monthly' };
export const ASSET_TYPE_LABELS = {
  equipment: 'Equipment',
  machinery: 'Machinery',
  location: 'Location',
  software: 'Software',
};
