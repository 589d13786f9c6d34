import alea from 'alea';

/** Returns a random number generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  const getFraction = alea(seed);
  const getNumber = (min, max) => min + (max - min) * getFraction();
  return {
    getNumber,
    getAngle: () => getNumber(0, 2 * Math.PI),
    getBoolean: (probability) => getFraction() < probability,
    getChannels: (min, max) => Array.from({ length: 3 }, () => getNumber(min, max)),
    pickItem: (items) => items[Math.floor(getNumber(0, items.length))],
  };
}

/** Returns `getValue(x, y)`: the sum of three random sine waves, between -3 and 3. */
export function createWaveField(random, maxFrequency) {
  const waves = Array.from({ length: 3 }, () => ({
    frequencyX: random.getNumber(-maxFrequency, maxFrequency),
    frequencyY: random.getNumber(-maxFrequency, maxFrequency),
    phase: random.getAngle(),
  }));
  return (x, y) =>
    waves.reduce(
      (sum, wave) => sum + Math.sin(wave.frequencyX * x + wave.frequencyY * y + wave.phase),
      0,
    );
}
