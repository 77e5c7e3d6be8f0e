export const spacing = { pageInset: 20, cardGap: 12, cardPadding: 16 };

export const radii = { input: 10, card: 15, header: 30, pill: 999 };

export const sizes = { touchTarget: 44, button: 52, headerBar: 56, tabBar: 70 };

export const shadows = {
  card: '0 2px 8px rgba(22, 22, 26, 0.04)',
  floating: '0 8px 28px rgba(22, 22, 26, 0.16)',
};
