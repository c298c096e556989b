export function NotificationBannerHost() {
  return null;
}
