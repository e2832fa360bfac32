const VISIBLE_DURATION_MS = 6000;

export const removeBanners = (): void =>
  document
    .querySelectorAll('.system-banner')
    .forEach(banner => banner.remove());

/** Represents something that the operating system would show. */
export const showBanner = (
  title: string,
  body: string,
  onTap?: () => void,
): void => {
  removeBanners();
  const banner = Object.assign(document.createElement('button'), {
    className: 'system-banner',
    textContent: `${title}\n${body}`,
  });
  banner.onclick = () => {
    banner.remove();
    onTap?.();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
};
