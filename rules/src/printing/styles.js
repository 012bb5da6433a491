import { html } from './html.js';

export const RECORD_STYLES = html`<style>
  @page {
    margin: 16mm;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      color: #4b5563;
      font:
        11px Poppins,
        system-ui,
        sans-serif;
    }
  }
  body {
    margin: 0;
    color: #111827;
    font:
      12px/1.45 Poppins,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
    print-color-adjust: exact;
    -webkit-print-color-adjust: exact;
  }
  header {
    display: flex;
    align-items: center;
    gap: 12px;
    margin-bottom: 16px;
  }
  header svg {
    flex: none;
    width: 44px;
    height: 44px;
    border-radius: 11px;
    background: #047857;
    fill: none;
    stroke: #fff;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  h1 {
    margin: 0;
    font-size: 22px;
    line-height: 1.25;
  }
  h2 {
    margin: 20px 0 6px;
    font-size: 15px;
    break-after: avoid;
  }
  p {
    margin: 2px 0;
  }
  .text {
    margin: 6px 0;
    padding-left: 10px;
    border-left: 3px solid #e5e7eb;
    white-space: pre-wrap;
  }
  .muted,
  dt {
    color: #4b5563;
  }
  dl {
    display: grid;
    grid-template-columns: max-content 1fr max-content 1fr;
    gap: 4px 16px;
  }
  dd {
    margin: 0;
  }
  .banner {
    padding: 10px 14px;
    border-radius: 12px;
  }
  .badge {
    flex: none;
    align-self: start;
    max-width: 40%;
    padding: 2px 10px;
    border-radius: 12px;
    font-weight: 600;
  }
  .success {
    color: #047857;
    background: #e8f5f0;
  }
  .warning {
    color: #92400e;
    background: #fef3c7;
  }
  .danger {
    color: #b91c1c;
    background: #fef2f2;
  }
  .neutral {
    color: #4b5563;
    background: #f3f4f6;
  }
  .remark {
    color: #92400e;
  }
  .item {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    padding: 8px 0;
    border-top: 1px solid #e5e7eb;
    break-inside: avoid;
  }
  footer {
    margin-top: 12px;
    font-size: 11px;
    break-before: avoid;
  }
  img {
    max-width: 240px;
    max-height: 180px;
    margin: 6px 6px 0 0;
    border-radius: 8px;
  }
</style>`;
