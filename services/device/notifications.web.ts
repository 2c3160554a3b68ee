/** A page cannot notify once it is closed. */
export const dailyReminder = null;
