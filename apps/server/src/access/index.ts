export { findDoorRules, OPENING_HOURS_HORIZON_MS, type DoorRules } from './door-rules';
export { effectiveAccess, inLockdown, type AccessScope } from './effective-access';
export { addOwner, dropLockAccess } from './lock-lifecycle';
export { findAccess, requireAccess, type LockAccess } from './require-access';
