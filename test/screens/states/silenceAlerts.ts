/** Turns off the user's chat, lead and team alerts, whose banners would cover the state under capture. */
export function silenceAlerts(company, userId: string) {
  const notificationSettings = { calls: true, chats: false, leads: false, team: false };
  return company.getRef(`users/${userId}`).update({ notificationSettings });
}
