/** Logs what a phone would have done. The browser tests read these lines. */
export function logDeviceCall(name, detail = null) {
  console.info(`[device] ${JSON.stringify({ name, detail })}`);
}

export const haptics = {
  playStopAlert: async () => logDeviceCall('playStopAlert'),
};

export const links = {
  dialNumber: async (phoneNumber) => logDeviceCall('dialNumber', phoneNumber),
  openSettings: async () => logDeviceCall('openSettings'),
};

export const contacts = {
  requestPermission: async () => true,
  async pickPhoneNumbers() {
    const phoneNumber = window.prompt('A phone shows its contacts here. Type the number to pick:');
    return phoneNumber === null ? null : [phoneNumber].filter(Boolean);
  },
};

export const screenReader = {
  announceText: (text) => logDeviceCall('announceText', text),
  focusElement: (element) => element.tabIndex >= 0 && element.focus(),
};
