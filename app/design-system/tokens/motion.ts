export const DURATION_MS = { press: 110, fade: 200, countUp: 800, celebration: 1400 } as const;

export const PRESSED_SCALE = 0.97;

export const SPRING = { mass: 0.7, damping: 20, stiffness: 240 } as const;
