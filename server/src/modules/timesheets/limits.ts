/** The app receives these values, so that it applies the same rules offline. */
export const ATTENDANCE_LIMITS = {
  earlyCheckInMin: 30,
  lateAfterMin: 5,
  checkOutDeadlineMin: 4 * 60,
  unscheduledDeadlineMin: 16 * 60,
  repeatedCheckInMin: 60,
  maxClockSkewMin: 10,
};
