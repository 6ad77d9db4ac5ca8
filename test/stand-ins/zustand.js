// The real library, except that each test starts with every store as it was made.
const zustand = jest.requireActual('zustand');

const stores = [];

function create(initializer) {
  if (!initializer) return create;
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

const resetStandIn = () => stores.forEach((store) => store.setState(store.getInitialState(), true));

module.exports = { ...zustand, create, resetStandIn };
