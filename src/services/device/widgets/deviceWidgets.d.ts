// Metro picks the .android or the .ios file. Both export this signature.
export { createDeviceWidgets } from './deviceWidgets.android';
