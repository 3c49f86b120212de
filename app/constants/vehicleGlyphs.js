/** Ionicons has no truck, van or coach. These match its outline style on a 24 by 24 grid. */
export const vehicleGlyphs = {
  truck: {
    path: 'M3.9 16.5H2.5a1 1 0 0 1-1-1v-9a1 1 0 0 1 1-1h10.5a1 1 0 0 1 1 1v10H8.1M14 8.5h4.2l4.3 4.5v2.5a1 1 0 0 1-1 1h-1.4M14 16.5h1.9M17 8.5V13h5.5',
    wheels: [6, 18],
  },
  van: {
    path: 'M4.4 16.5H3a1 1 0 0 1-1-1V8a1.5 1.5 0 0 1 1.5-1.5H15l3.8 4.5 2.4.8a1.2 1.2 0 0 1 .8 1.1v2.6a1 1 0 0 1-1 1h-1.4M8.6 16.5h6.8M12.5 6.5V11h6.3',
    wheels: [6.5, 17.5],
  },
  coach: {
    path: 'M4.4 16.5H2.5a1 1 0 0 1-1-1V7A1.5 1.5 0 0 1 3 5.5h16a2.5 2.5 0 0 1 2.5 2.2l1 4.8v3a1 1 0 0 1-1 1h-1.9M8.6 16.5h6.8M1.5 11H17l5.5 1.5M7 5.5V11M12 5.5V11M17 5.5V11',
    wheels: [6.5, 17.5],
  },
};

/** Icon name per vehicle class, for `Icon` and every component that takes an `icon`. */
export const vehicleClassIcons = {
  truck: 'truck',
  bus: 'bus-outline',
  coach: 'coach',
  van: 'van',
  car: 'car-outline',
};
