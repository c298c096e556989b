import { FailureSwitch } from '../failureSwitch';

/** `down` is a crash: sockets close, and calls end with no BYE and no report. `hanging` holds every SIP message. */
export const pbxSwitch = new FailureSwitch('pbx', 'PBX');
