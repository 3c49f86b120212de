import { renderMessage } from './layout.js';
import { getTranslator } from './translations.js';

/** Returns the web address that opens the app's `target` screen. Mail clients do not link custom schemes. */
export function getAppLinkUrl(config, target, code) {
  return `${config.publicUrl}/open/${target}?code=${code}`;
}

/** Renders the mail that carries a code. `target` is 'magic' or 'invite'; `values` fills its texts. */
export function renderCodeMessage({ config, language, target, code, values }) {
  const t = getTranslator(language);
  return renderMessage({
    language,
    subject: t(`account.${target}.subject`, values),
    blocks: [
      { type: 'paragraph', text: t(`account.${target}.intro`, values) },
      { type: 'button', text: t(`account.${target}.action`), url: getAppLinkUrl(config, target, code) },
      { type: 'paragraph', text: t('account.codeHint') },
      { type: 'code', text: code },
      { type: 'note', text: t(`account.${target}.expiry`, values) },
    ],
  });
}
