export function processQueue(phone) {
  return phone.services.sync.processQueue();
}

/** Submits a passing check and waits for the upload pass that this starts. */
export async function submitAndUpload(phone, jsa, options) {
  const checkId = await phone.submitCheck(jsa, options);
  await processQueue(phone);
  return checkId;
}

/** Raises a stop and waits for the upload pass that this starts. */
export async function raiseAndUpload(phone, jsa) {
  const stop = await phone.raiseStop(jsa);
  await processQueue(phone);
  return stop;
}

export async function reconnectAndSync(phone) {
  await phone.setOnline(true);
  await phone.syncNow();
}

export async function signOutAndSync(phone) {
  await phone.app.signOut();
  await phone.syncNow();
}

export function setStopComment(phone, stop, comment) {
  phone.services.stopWork.setStopComment(stop.id, comment);
  return phone.services.stopWork.finishStopEdits();
}

export function addStopPhoto(phone, { id, checkId }) {
  return phone.services.photoEvidence.addPhotos({ checkId, stopId: id }, 'camera');
}

export function getSignedInUserId(phone) {
  return phone.app.session.store.getState().userId;
}

export async function listUnsentItems(phone) {
  return (await phone.services.queueStatus.getQueue()).unsentItems;
}

export function listItemStates(phone) {
  return phone.listItems().map((item) => item.state);
}

/** Resolves once an item of `kind` is done. It starts no upload, so it shows that a trigger did. */
export function waitUntilDone(phone, kind) {
  const isDone = () => phone.listItems().some((item) => item.kind === kind && item.state === 'done');
  return new Promise((resolve) => {
    if (isDone()) resolve();
    else phone.app.subscribeToData(() => isDone() && resolve());
  });
}

/** Kills the app before the first step whose name contains `stepText`, and resolves at that moment. */
export function killBeforeStep(phone, stepText) {
  return new Promise((resolve) => {
    phone.beforeStep = (step) => {
      if (!step.includes(stepText)) return;
      phone.beforeStep = null;
      phone.killApp();
      resolve();
    };
  });
}
