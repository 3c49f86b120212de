import { Router } from 'express';
import helmet from 'helmet';
import { renderMessage } from '../mail/layout.js';
import { getTranslator, MAIL_LANGUAGES } from '../mail/translations.js';

function renderAppLinkPage({ language, target, code }) {
  const t = getTranslator(language);
  const url = code ? `zoneahead://${target}?code=${code}` : `zoneahead://${target}`;
  const blocks = [
    { type: 'paragraph', text: t('account.page.intro') },
    { type: 'button', text: t('account.page.action'), url },
  ];
  if (code) blocks.push({ type: 'paragraph', text: t('account.codeHint') }, { type: 'code', text: code });
  return renderMessage({ language, subject: t('account.page.title'), blocks }).html;
}

/** The page behind a mailed link. It never touches the database, so a mail scanner's visit uses up nothing. */
export function createAppLinkRouter() {
  return Router().get('/open/:target', helmet(), (request, response) => {
    const language = request.acceptsLanguages('en', ...MAIL_LANGUAGES) || 'en';
    response.send(renderAppLinkPage({ language, target: request.params.target, code: request.query.code }));
  });
}
