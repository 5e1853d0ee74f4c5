const zustand = jest.requireActual('zustand');

const stores = [];

function create(initializer) {
  stores.push(zustand.create(initializer));
  return stores.at(-1);
}

/** Forgets what every store holds in memory, as closing the app does. */
const resetStores = () => stores.forEach((store) => store.setState(store.getInitialState(), true));

module.exports = { ...zustand, create, resetStores };
