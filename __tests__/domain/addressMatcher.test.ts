import { createAddressMatcher } from '../../src/domain/addressMatcher';
import { buildAddress, buildParcel, offsetPoint } from '../support/builders';

/** 30 m × 20 m, from the origin. */
const parcel = buildParcel();
const roadPoint = offsetPoint(15, -3);

it('matches an address located inside the parcel', () => {
  const address = buildAddress({ point: offsetPoint(5, 5) });

  expect(createAddressMatcher([address], [])(parcel)).toEqual({
    precision: 'exact',
    addresses: [address],
  });
});

it('matches an address on the road that declares the parcel', () => {
  const address = buildAddress({ point: roadPoint, parcelIds: [parcel.id] });

  expect(createAddressMatcher([address], [])(parcel).precision).toBe('exact');
});

it('matches an address on the road that is linked to the parcel', () => {
  const address = buildAddress({ point: roadPoint });
  const links = [{ addressId: address.id, parcelId: parcel.id }];

  expect(createAddressMatcher([address], links)(parcel).precision).toBe('exact');
});

it('orders house numbers numerically', () => {
  const addresses = ['10', '9 bis', '9'].map((houseNumber) =>
    buildAddress({ id: houseNumber, houseNumber }),
  );

  expect(createAddressMatcher(addresses, [])(parcel)).toMatchObject({
    addresses: [{ id: '9' }, { id: '9 bis' }, { id: '10' }],
  });
});

it('marks an unrelated address as nearby, with its distance to the boundary', () => {
  const address = buildAddress({ point: offsetPoint(64.5, 10) });

  expect(createAddressMatcher([address], [])(parcel)).toEqual({
    precision: 'nearby',
    address,
    distanceM: 35,
  });
});

it('gives the municipality alone beyond 200 m', () => {
  const address = buildAddress({ point: offsetPoint(300, 10) });

  expect(createAddressMatcher([address], [])(parcel)).toEqual({ precision: 'municipality' });
});

it('lists once an address that is declared, linked and inside', () => {
  const address = buildAddress({ parcelIds: [parcel.id] });
  const links = [{ addressId: address.id, parcelId: parcel.id }];

  expect(createAddressMatcher([address], links)(parcel)).toMatchObject({ addresses: [address] });
});

it.each([[['4', '6', '8']], [['8', '6', '4']]])(
  'takes the lowest number among nearby addresses at one point, given %j',
  (houseNumbers) => {
    const addresses = houseNumbers.map((houseNumber) =>
      buildAddress({ id: houseNumber, houseNumber, point: roadPoint }),
    );

    expect(createAddressMatcher(addresses, [])(parcel)).toMatchObject({ address: { id: '4' } });
  },
);
