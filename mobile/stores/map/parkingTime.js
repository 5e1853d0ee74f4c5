import { persistedStore } from '../persistedStore';

const PARKING_NOW = { parkAt: null, minutes: 0 };

/** When the driver means to park (ms, or null for now), and for how long (0 if they did not say). */
export const useParkingTime = persistedStore('parkingTime', PARKING_NOW);

export const setParkingTime = (choice) => useParkingTime.setState(choice);

/** A chosen time lapses once it has passed, and its length of stay with it. */
export const choiceAt = (choice, now) =>
  choice.parkAt !== null && choice.parkAt <= now ? PARKING_NOW : choice;

/** Whether a `stayAt` is anything but the present moment. */
export const isChosen = ({ now, parkAt, minutes }) => parkAt !== now || minutes > 0;
