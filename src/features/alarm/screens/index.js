export const alarmScreens = [];
