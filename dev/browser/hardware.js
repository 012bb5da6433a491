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

export const backgroundSync = {
  /** Dispatching a "backgroundsync" event on the window runs the task. */
  registerTask: (runTask) => window.addEventListener('backgroundsync', () => runTask()),
};

/** Opens the browser's print dialog, which can save the page as a PDF. */
export async function sharePdf({ html, fileName }) {
  logDeviceCall('sharePdf', { html, fileName });
  const frame = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: html });
  frame.addEventListener('load', () => {
    frame.contentWindow.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow.print();
  });
  document.body.append(frame);
}
