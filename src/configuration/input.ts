/** A second tap within this time is taken for a bouncing finger. */
export const BOUNCE_INTERVAL_MS = 250;
