import { formatAnswerValue } from '../answers.js';
import { BRAND_MARK } from '../brandMark.js';
import { summarizeRecord } from '../checkSummary.js';
import { groupEntriesByStep } from '../jsaIndex.js';
import { RESULT_LABELS, STOP_STATUS_LABELS, STOP_STATUS_TONES } from '../labels.js';
import { getPhotoAbsence, PHOTO_ABSENCE_LABELS } from '../photos.js';
import {
  CLOCK_FLAG_MESSAGE,
  describeLocation,
  describeResult,
  FOLLOWED_STOP_LABEL,
  formatQuestionTitle,
  getAnswerTone,
  listAnswerRemarks,
} from '../recordWording.js';
import { describeStopCause, listStopTimeline } from '../stops.js';
import { describeRecordSubject, isBlank, joinDetails } from '../text.js';
import { describeAnswerContext } from './answerContext.js';
import { html } from './html.js';
import { RECORD_STYLES } from './styles.js';

function renderEvidence({ comment, photoIds }, { record, photoUrls }) {
  const photos = photoIds.map((photoId) =>
    photoUrls[photoId]
      ? html`<img src="${photoUrls[photoId]}" alt="Evidence photo" />`
      : html`<p class="muted">
          ${PHOTO_ABSENCE_LABELS[getPhotoAbsence(record, photoId)] ?? 'Photo not available'}
        </p>`,
  );
  return [!isBlank(comment) && html`<p class="text">${comment}</p>`, photos];
}

function renderAnswer(entry, options, { hasEvidence }) {
  const { question, answer } = entry;
  const value = formatAnswerValue(question, answer.value);
  const isText = question.type === 'text';
  return html`<div class="item">
    <div>
      <p><b>${formatQuestionTitle(entry)}</b></p>
      <p class="muted">${describeAnswerContext(entry, options.formatDateTime)}</p>
      ${isText && html`<p class="text"><b>${value}</b></p>`}
      ${listAnswerRemarks(entry, options.formatDateTime).map((remark) => html`<p class="remark">${remark}</p>`)}
      ${hasEvidence && renderEvidence(answer, options)}
    </div>
    ${!isText && html`<span class="badge ${getAnswerTone(entry)}">${value}</span>`}
  </div>`;
}

function renderStop(stop, options) {
  const { heading, title, detail } = describeStopCause(stop);
  const isFollowed = options.record.followsStopIds?.includes(stop.id);
  const timeline = listStopTimeline(stop).map(
    ({ occurredAt, text, note }) =>
      html`<p class="muted">${joinDetails(options.formatDateTime(occurredAt), text, note)}</p>`,
  );
  return html`<div class="item">
    <div>
      ${isFollowed && html`<p class="remark">${FOLLOWED_STOP_LABEL}</p>`}
      <p><b>${heading}: ${title}</b></p>
      <p>${detail}</p>
      ${renderEvidence(stop, options)} ${timeline}
    </div>
    <span class="badge ${STOP_STATUS_TONES[stop.status]}">${STOP_STATUS_LABELS[stop.status]}</span>
  </div>`;
}

function renderDocument({ kind, facts, banner, content }, { record, formatDateTime }) {
  const title = describeRecordSubject(record);
  const allFacts = {
    Person: record.userName,
    Site: record.siteName,
    ...facts,
    Received: record.receivedAt && formatDateTime(record.receivedAt),
  };
  const factItems = Object.entries(allFacts).map(
    ([label, value]) =>
      value &&
      html`<dt>${label}</dt>
        <dd>${value}</dd>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${RECORD_STYLES}
      </head>
      <body>
        <header>
          <svg viewBox="${BRAND_MARK.viewBox}" stroke-width="${BRAND_MARK.strokeWidth}" aria-hidden="true">
            <path d="${BRAND_MARK.path}" />
          </svg>
          <div>
            <h1>${title}</h1>
            <p class="muted">Midrail ${kind} record · JSA version ${record.jsaVersion}</p>
          </div>
        </header>
        ${banner}
        <dl>${factItems}</dl>
        ${record.clockFlagged && html`<p class="remark">${CLOCK_FLAG_MESSAGE}</p>`} ${content}
        <footer class="muted">Record ${record.id}</footer>
      </body>
    </html>`.source;
}

/**
 * Renders a full check record as a standalone HTML page. `formatDateTime(timestamp)` formats its times,
 * and `photoUrls` maps a photo id to a URL that the page can load.
 */
export function renderCheckHtml(record, { formatDateTime, photoUrls }) {
  const options = { record, formatDateTime, photoUrls };
  const summary = summarizeRecord(record);
  const { tone, reason } = describeResult(summary);
  const attentionItems = [
    ...record.stopEvents.map((stop) => renderStop(stop, options)),
    ...summary.entries
      .filter((entry) => entry.needsAttention)
      .map((entry) => renderAnswer(entry, options, { hasEvidence: true })),
  ];
  const stepSections = groupEntriesByStep(summary.entries).map(({ title, entries }) => [
    html`<h2>${title}</h2>`,
    entries.map((entry) => renderAnswer(entry, options, { hasEvidence: !entry.needsAttention })),
  ]);
  const page = {
    kind: 'check',
    banner: html`<p class="banner ${tone}"><b>Result: ${RESULT_LABELS[summary.result]}</b> · ${reason}</p>`,
    facts: {
      Started: formatDateTime(record.startedAt),
      Submitted: formatDateTime(record.submittedAt),
      Location: describeLocation(record),
    },
    content: [attentionItems.length > 0 && html`<h2>Needs attention</h2>`, attentionItems, stepSections],
  };
  return renderDocument(page, options);
}

/** Renders a stop on its own, with the options of `renderCheckHtml`. */
export function renderStopHtml(stop, { formatDateTime, photoUrls }) {
  const options = { record: stop, formatDateTime, photoUrls };
  return renderDocument({ kind: 'stop', content: renderStop(stop, options) }, options);
}
