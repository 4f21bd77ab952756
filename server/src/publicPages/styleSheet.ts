export const FONTS_PATH = '/fonts';

export const STYLE_SHEET = `
@font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url(${FONTS_PATH}/Inter-Regular.ttf); }
@font-face { font-family: Inter; font-weight: 600; font-display: swap; src: url(${FONTS_PATH}/Inter-SemiBold.ttf); }

:root {
  color-scheme: light dark;
  --page: #fff; --raised: #f8f8f8; --text: #1e2329; --muted: #666; --hairline: #e5e5ea;
  --primary: #000; --on-primary: #fff; --link: #2468b8;
  --success: #02774e; --success-fill: #e4f4ed;
  --warning: #9a5700; --warning-fill: #fff4e6;
  --error: #b9253e; --error-fill: #fbebed;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b0e11; --raised: #181a20; --text: #eaecef; --muted: #b7bdc6; --hairline: #2b3139;
    --primary: #f0b90b; --on-primary: #000; --link: #7db4f5;
    --success: #4cd4a0; --success-fill: #0f2a21;
    --warning: #f5b759; --warning-fill: #2f2310;
    --error: #ff8a9b; --error-fill: #35171d;
  }
}

* { box-sizing: border-box; margin: 0; }
body {
  max-width: 480px; margin: 0 auto; padding: 16px 16px 32px;
  background: var(--page); color: var(--text);
  font: 16px/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
header { display: flex; align-items: center; gap: 8px; margin-bottom: 24px; }
header strong { flex: 1; font-size: 25px; font-weight: 600; }
header a { padding: 12px 0 12px 16px; font-size: 14px; text-decoration: none; }
main, form { display: grid; gap: 16px; }
h1 { font-size: 26px; line-height: 1.25; font-weight: 600; }
h2 { font-size: 18px; font-weight: 600; }
a { color: var(--link); font-weight: 600; }
li { margin-left: 20px; }
li + li { margin-top: 8px; }
input, button { width: 100%; min-height: 52px; padding: 0 12px; border-radius: 12px; font: inherit; }
input { border: 1px solid var(--muted); background: none; color: inherit; }
input[aria-invalid] { border-color: var(--error); }
button { border: 0; background: var(--primary); color: var(--on-primary); font-weight: 600; cursor: pointer; }
button:active { opacity: 0.7; }

.muted { color: var(--muted); }
.caption { font-size: 14px; }
.card { padding: 16px; border-radius: 16px; background: var(--raised); }
.field { display: grid; gap: 6px; }
.field label { font-size: 14px; font-weight: 600; }
.field [role=alert] { color: var(--error); font-size: 14px; }
.notice { padding: 12px 16px; border-radius: 12px; font-size: 14px; }
.success { background: var(--success-fill); color: var(--success); }
.warning { background: var(--warning-fill); color: var(--warning); }
.error { background: var(--error-fill); color: var(--error); }
.badge { padding: 4px 12px; border-radius: 16px; font-size: 14px; font-weight: 600; }
.button { padding: 13px; border: 1px solid; border-radius: 12px; color: inherit; text-align: center; text-decoration: none; }

.summary { display: grid; justify-items: center; gap: 8px; margin-bottom: 8px; text-align: center; }
.summary h1 { color: var(--muted); font-size: 16px; font-weight: 400; }
.summary .amount { font-size: clamp(26px, 9vw, 36px); line-height: 1.2; font-weight: 600; }
.qr-code { padding: 16px; border: 1px solid var(--hairline); border-radius: 16px; text-align: center; }
.qr-code img { border-radius: 12px; }
.detail-rows, .stacked-rows { display: grid; gap: 12px; }
.detail-rows div { display: flex; justify-content: space-between; gap: 16px; }
.detail-rows dt { flex: none; color: var(--muted); }
.detail-rows dd { text-align: right; }
.stacked-rows div { display: grid; grid-template-columns: 1fr auto; }
.stacked-rows dt { color: var(--muted); font-size: 14px; }
.stacked-rows dt + dd { grid-column: 1; font-weight: 600; -webkit-user-select: all; user-select: all; }
.stacked-rows span { display: inline-block; margin-right: 0.25em; }
.copy { grid-area: 1 / 2 / 3; align-self: center; margin-right: -12px; }
.copy button { min-width: 84px; min-height: 44px; background: none; color: var(--link); font-size: 14px; text-align: right; }
@media (scripting: none) { .copy { display: none; } }
@media (max-width: 600px) { .desktop-only { display: none; } }
.timeline li { position: relative; margin-left: 0; padding-left: 32px; list-style: none; }
.timeline li::before {
  content: "✓"; position: absolute; top: 2px; left: 0; box-sizing: border-box; width: 20px; height: 20px;
  border-radius: 50%; background: var(--success); color: var(--page); font-size: 12px; line-height: 20px; text-align: center;
}
.timeline .upcoming::before { content: ""; border: 2px solid var(--muted); background: none; }
.timeline .failed::before, .timeline .reversed::before { content: "✕"; background: var(--error); }
`;
