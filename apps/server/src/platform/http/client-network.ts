import { isIPv6 } from "node:net";

const IPV6_GROUP_COUNT = 8;
const PREFIX_GROUP_COUNT = 4;

function parseGroups(text = ""): number[] {
  return text
    .split(":")
    .filter(Boolean)
    .map((group) => Number.parseInt(group, 16));
}

/** Returns an IPv4 address as it is, and an IPv6 address as its /64 prefix, all of which one subscriber controls. */
export function getClientNetwork(ipAddress: string): string {
  const address = ipAddress.replace(/^::ffff:(?=\d+\.)/i, "");
  if (!isIPv6(address)) return address;

  const [head, tail] = address.split("::");
  const headGroups = parseGroups(head);
  const tailGroups = parseGroups(tail);
  const zeroGroups = new Array<number>(
    IPV6_GROUP_COUNT - headGroups.length - tailGroups.length,
  ).fill(0);
  const prefix = [...headGroups, ...zeroGroups, ...tailGroups]
    .slice(0, PREFIX_GROUP_COUNT)
    .map((group) => group.toString(16));

  return `${prefix.join(":")}::/64`;
}
