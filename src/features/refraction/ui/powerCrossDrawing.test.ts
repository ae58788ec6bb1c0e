import { createPowerCrossDrawing } from './powerCrossDrawing';

describe('createPowerCrossDrawing', () => {
  it('labels the axis with the sphere, and the other meridian with sphere plus cylinder', () => {
    const { labels, width } = createPowerCrossDrawing([
      {
        title: 'Net',
        prescription: { sphereD: 1.5, cylinderD: -0.75, axisDeg: 90 },
      },
    ]);
    const findLabel = (text: string) =>
      labels.find(label => label.text === text);
    expect(findLabel('+1.50').x).toBe(width / 2);
    expect(findLabel('+0.75').x).toBe(findLabel('180°').x);
  });
});
