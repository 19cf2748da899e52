import { MINUTE_MS, SECOND_MS } from '../durations';

const KMH_IN_MPS = 1 / 3.6;

// The product's thresholds.
export const START_SPEED_MPS = 15 * KMH_IN_MPS;
export const START_DURATION_MS = 60 * SECOND_MS;
export const STOP_SPEED_MPS = 5 * KMH_IN_MPS;
export const STOP_DURATION_MS = 5 * MINUTE_MS;
export const MAX_ACCURACY_M = 50;
export const MIN_TRIP_DISTANCE_M = 500;

// Speeds.
/** People break into a run at about 8 km/h. */
export const MAX_WALKING_SPEED_MPS = 8 * KMH_IN_MPS;
/** The legal limit of the fastest class of e-bike. */
export const MAX_CYCLING_SPEED_MPS = 45 * KMH_IN_MPS;
/** 324 km/h, above the top speed of almost every road car. */
export const MAX_CAR_SPEED_MPS = 90;
/** Mean speed in town. It dates the departure when the first fix comes later. */
export const URBAN_SPEED_MPS = 30 * KMH_IN_MPS;

// Fixes.
/** Wi-Fi positions are this good. They show where the phone is, but measure no distance. */
export const MAX_COARSE_ACCURACY_M = 200;
/** A phone's position wanders by a few metres whatever accuracy it claims. */
export const MIN_DISPLACEMENT_M = 10;
/** A car can stop or pull away within this time, so a reported speed describes no longer period. */
export const REPORTED_SPEED_VALIDITY_MS = 10 * SECOND_MS;
/** Multipath and provider errors last seconds; a consistent run of fixes this long is real. */
export const RUN_CONFIRMATION_MS = 10 * SECOND_MS;
/** A wrong Wi-Fi position repeats until the next scan. */
export const STATIC_RUN_CONFIRMATION_MS = MINUTE_MS;
/** After this long without a fix, the speed limit admits errors of kilometres. */
export const SIGNAL_GAP_MS = 30 * SECOND_MS;

// Waking up.
/** Rounding the centre to 3 decimals moves it by up to 70 m, and geofences resolve about 150 m. */
export const GEOFENCE_RADIUS_M = 250;
export const PARKED_POSITION_DECIMAL_COUNT = 3;
export const PARKED_POSITION_ERROR_M = 70;
/** A wake-up can take 3 minutes, which is 5 km at 100 km/h. */
export const MAX_WAKE_UP_DISTANCE_M = 5000;

// Stopping.
/** Covers a cold GPS start and a long red light. */
export const PROBING_TIMEOUT_MS = 3 * MINUTE_MS;
/** A car seldom holds walking pace for this long: it stops or speeds up. */
export const WALKING_PACE_DURATION_MS = 30 * SECOND_MS;
/** Walking this far from the car and back takes the 5 minutes of the stop rule. */
export const WALK_AWAY_DISTANCE_M = 200;
/** A 20 km tunnel takes 15 minutes at 80 km/h, and a batch can be 5 minutes late. */
export const SIGNAL_LOSS_TIMEOUT_MS = 20 * MINUTE_MS;

// Delivery.
/** Background batches can arrive minutes after their last fix. */
export const MAX_DELIVERY_DELAY_MS = 5 * MINUTE_MS;
export const BATCH_INTERVAL_MS = 10 * SECOND_MS;
/** Ten minutes of events at 1 Hz. It bounds the state when one batch is very large. */
export const MAX_RECENT_EVENT_COUNT = 600;
/** Satellite time and an automatically set clock differ by far less. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;
