import './notificationBanner.css';

const DISPLAY_DURATION_MS = 8_000;

const createElement = (tagName, properties) => Object.assign(document.createElement(tagName), properties);

export const removeBanners = () =>
  document.querySelectorAll('.notification-banner').forEach((banner) => banner.remove());

/** Shows a phone's notification banner over the page, until it is pressed or times out. */
export const showBanner = ({ title, body }, onPress) => {
  removeBanners();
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
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
};
