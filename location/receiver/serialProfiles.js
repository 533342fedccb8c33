/** Bluetooth LE has no standard serial port. These are the vendor services over which GNSS receivers send NMEA. */
export const SERIAL_PROFILES = {
  nordicUart: {
    serviceId: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    characteristicId: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  },
  hm10: {
    serviceId: '0000ffe0-0000-1000-8000-00805f9b34fb',
    characteristicId: '0000ffe1-0000-1000-8000-00805f9b34fb',
  },
  lairdVsp: {
    serviceId: '569a1101-b87f-490c-92cb-11ba5ea5167c',
    characteristicId: '569a2000-b87f-490c-92cb-11ba5ea5167c',
  },
  microchipUart: {
    serviceId: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    characteristicId: '49535343-1e4d-4bd9-ba61-23c647249616',
  },
  ubloxSps: {
    serviceId: '2456e1b9-26e2-8f83-e744-f34f01e9d701',
    characteristicId: '2456e1b9-26e2-8f83-e744-f34f01e9d703',
  },
};

/**
 * @param {string[]} serviceIds - lowercase 128-bit UUIDs
 * @returns {{serviceId: string, characteristicId: string}|undefined}
 */
export function findSerialProfile(serviceIds) {
  return Object.values(SERIAL_PROFILES).find((profile) => serviceIds.includes(profile.serviceId));
}
