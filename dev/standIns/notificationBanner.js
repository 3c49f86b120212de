import './notificationBanner.css';

// As in a phone's settings, the style is `temporary` (the default), `persistent` or `none`.
const STYLE_KEY = 'notification_banner_style';
const DISPLAY_DURATION_MS = 8_000;

const createElement = (tagName, properties) => Object.assign(document.createElement(tagName), properties);

export const removeBanners = () =>
  document.querySelectorAll('.notification-banner').forEach((banner) => banner.remove());

/** Shows a phone's notification banner over the page, until it is pressed or times out. */
export const showBanner = ({ title, body }, onPress) => {
  const bannerStyle = localStorage.getItem(STYLE_KEY);
  if (bannerStyle === 'none') return;
  const banner = createElement('button', { className: 'notification-banner', ariaLabel: 'Notification' });
  banner.append(
    createElement('small', { textContent: 'ZoneAhead · now' }),
    createElement('strong', { textContent: title }),
    createElement('span', { textContent: body }),
  );
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });
  document.body.append(banner);
  if (bannerStyle !== 'persistent') setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
};
