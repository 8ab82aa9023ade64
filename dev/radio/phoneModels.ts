/** Timings chosen from public logs. They are a model, not measurements. */
export type PhoneModel = Readonly<{
  os: 'android' | 'ios';
  intervalMs: Readonly<{ usual: number; high: number }>;
  heardWithinMs: Readonly<{ lowLatency: number; lowPower: number }>;
  connectMs: number;
  discoveryMs: number;
  /** Before any request, and the most that one obtains. */
  mtu: Readonly<{ initial: number; most: number }>;
  maxLinks: number;
  silentLossMs: number;
  scanStartsPer30s: number;
}>;

const SHARED = { connectMs: 400, maxLinks: 7, silentLossMs: 5_000 };

export const PHONE_MODELS: Readonly<Record<PhoneModel['os'], PhoneModel>> = {
  android: {
    ...SHARED,
    os: 'android',
    intervalMs: { usual: 45, high: 15 },
    heardWithinMs: { lowLatency: 500, lowPower: 4_000 },
    discoveryMs: 600,
    mtu: { initial: 23, most: 247 },
    scanStartsPer30s: 5,
  },
  ios: {
    ...SHARED,
    os: 'ios',
    intervalMs: { usual: 30, high: 30 },
    heardWithinMs: { lowLatency: 500, lowPower: 500 },
    discoveryMs: 1_200,
    mtu: { initial: 185, most: 185 },
    scanStartsPer30s: Infinity,
  },
};
