import { html } from './html';

// Android takes the page margin from `@page`; the printer adapter sets the same 36pt for iOS.
export const REPORT_STYLES = html`<style>
  @page {
    size: letter;
    margin: 36pt;
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    color: #1f1a19;
    font:
      9pt/1.35 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
  }
  h1,
  h2,
  .net {
    font-family: Georgia, 'Noto Serif', serif;
    font-weight: 700;
  }
  header {
    padding: 16pt 18pt;
    border-radius: 10pt;
    background: #0f0f0f;
    color: #fff;
  }
  h1 {
    margin: 2pt 0 8pt;
    font-size: 20pt;
  }
  h2 {
    margin: 16pt 0 5pt;
    font-size: 13pt;
    overflow-wrap: anywhere;
    break-after: avoid;
  }
  .eyebrow {
    color: #e6c675;
    font-size: 8pt;
    font-weight: 700;
    letter-spacing: 0.6pt;
    text-transform: uppercase;
  }
  .net {
    color: #e6c675;
    font-size: 26pt;
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    margin: 10pt 0 0;
    padding: 4pt 12pt;
    border: 1px solid #e6ded1;
    border-radius: 10pt;
  }
  dl div {
    width: 25%;
    padding: 5pt 6pt;
  }
  dt,
  .disclaimer {
    color: #6b605d;
  }
  dd {
    margin: 0;
    font-size: 11pt;
    font-weight: 700;
  }
  .chart {
    display: flex;
    align-items: flex-end;
    margin-bottom: 8pt;
    font-size: 7.5pt;
    text-align: center;
  }
  .chart > div {
    flex: 1;
    padding: 0 3pt;
    white-space: nowrap;
  }
  .bar {
    margin: 2pt 0;
    border-bottom: 1px solid #b8943c;
    border-radius: 3pt 3pt 0 0;
    background: #dcb95e;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  thead {
    display: table-header-group;
  }
  tr,
  .unbroken {
    break-inside: avoid;
  }
  th,
  td {
    padding: 3pt 4pt;
    border-bottom: 1px solid #e6ded1;
    text-align: right;
    vertical-align: top;
    white-space: nowrap;
  }
  th {
    background: #f1ece3;
    font-size: 8pt;
  }
  th:first-child,
  td:first-child,
  .text {
    text-align: left;
  }
  td.text {
    width: 26%;
    white-space: normal;
    overflow-wrap: anywhere;
  }
  .total td {
    border-top: 1.5px solid #1f1a19;
    border-bottom: 0;
    font-weight: 700;
  }
</style>`;
