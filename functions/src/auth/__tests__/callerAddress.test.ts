import { getCallerAddress } from '../callerAddress';

const getAddress = (header) => getCallerAddress({ headers: { 'x-forwarded-for': header } });

it('ignores the entries that the client sent', () => {
  expect(getAddress('198.51.100.1, 198.51.100.2,203.0.113.7')).toBe('203.0.113.7');
});

it('treats an IPv4-mapped address as its IPv4 address', () => {
  expect(getAddress('::ffff:203.0.113.7')).toBe('203.0.113.7');
});

it('treats one IPv6 /64 network as one caller', () => {
  expect(getAddress('2001:db8:0:1::1')).toBe(getAddress('2001:DB8:0:1:a:b:c:d'));
  expect(getAddress('2001:db8:0:1::1')).not.toBe(getAddress('2001:db8:0:2::1'));
});
