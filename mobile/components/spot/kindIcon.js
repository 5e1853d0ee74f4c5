const KIND_ICONS = {
  courtyard: 'home-outline',
  street: 'car-outline',
  mall_lot: 'cart-outline',
  metro: 'subway-outline',
  park: 'leaf-outline',
  other: 'location-outline',
};

export const kindIcon = (kind) => KIND_ICONS[kind];
