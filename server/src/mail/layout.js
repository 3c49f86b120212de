import escapeHtml from 'escape-html';
import { getTranslator } from './translations.js';

const TONE_STYLES = {
  neutral: 'color:#4B5563;background:#F5F7FA',
  success: 'color:#047857;background:#ECFDF5',
  warning: 'color:#B45309;background:#FFFBEB',
  danger: 'color:#B91C1C;background:#FEF2F2',
};
const BUTTON_STYLE =
  'display:inline-block;padding:16px 28px;border-radius:28px;background:#1D4ED8;color:#FFFFFF;font-weight:600;text-decoration:none';
const CODE_STYLE =
  'padding:16px;border-radius:12px;background:#EFF4FF;font:600 22px monospace;text-align:center;user-select:all';

// Mail clients drop style sheets, so every style is inline.
const BLOCK_RENDERERS = {
  heading: ({ text }) => ({
    text,
    html: `<h2 style="font-size:17px;margin:24px 0 8px">${escapeHtml(text)}</h2>`,
  }),
  paragraph: ({ text }) => ({ text, html: `<p>${escapeHtml(text)}</p>` }),
  note: ({ text }) => ({ text, html: `<p style="color:#4B5563;font-size:13px">${escapeHtml(text)}</p>` }),
  code: ({ text }) => ({ text, html: `<p style="${CODE_STYLE}">${escapeHtml(text)}</p>` }),
  button: ({ text, url }) => ({
    text: `${text}: ${url}`,
    html: `<p style="margin:24px 0"><a href="${escapeHtml(url)}" style="${BUTTON_STYLE}">${escapeHtml(text)}</a></p>`,
  }),
  card: ({ title, lines, tone = 'neutral' }) => ({
    text: [title, ...lines].join('\n'),
    html: `<div style="margin:12px 0;padding:16px;border-radius:12px;${TONE_STYLES[tone]}">
<strong>${escapeHtml(title)}</strong>
${lines.map((line) => `<div style="margin-top:6px;color:#111827">${escapeHtml(line)}</div>`).join('\n')}
</div>`,
  }),
};

/**
 * Renders a message as text and as HTML, with the private-company notice at the end.
 * Every value is plain text. A block is one of:
 * `{ type: 'heading' | 'paragraph' | 'note' | 'code', text }`, `{ type: 'button', text, url }`,
 * `{ type: 'card', title, lines, tone: 'neutral' | 'success' | 'warning' | 'danger' }`.
 * @returns {{ subject: string, text: string, html: string }}
 */
export function renderMessage({ language, subject, title = subject, blocks }) {
  const footer = { type: 'note', text: getTranslator(language)('account.footer') };
  const parts = [...blocks, footer].map((block) => BLOCK_RENDERERS[block.type](block));
  const html = `<!doctype html>
<html lang="${escapeHtml(language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;padding:16px;background:#F5F7FA;color:#111827;font:15px/1.5 system-ui,Arial,sans-serif">
<div style="max-width:520px;margin:0 auto;padding:24px;border-radius:16px;background:#FFFFFF;overflow-wrap:anywhere">
<p style="margin:0;color:#1D4ED8;font-size:18px;font-weight:700">ZoneAhead</p>
<h1 style="font-size:22px;line-height:1.3">${escapeHtml(title)}</h1>
${parts.map((part) => part.html).join('\n')}
</div>
</body>
</html>`;
  return { subject, text: [title, ...parts.map((part) => part.text)].join('\n\n'), html };
}
