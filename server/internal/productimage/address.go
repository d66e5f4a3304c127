package productimage

import (
	"errors"
	"fmt"
	"net/netip"
	"slices"
)

var errAddressNotPublic = errors.New("address is not public")

var (
	// Everything outside this network is reserved or local in IPv6, including NAT64.
	globalIPv6Network = netip.MustParsePrefix("2000::/3")
	// IANA's special-purpose networks that package netip counts as global and not as private.
	specialPurposeNetworks = []netip.Prefix{
		netip.MustParsePrefix("0.0.0.0/8"),       // this network
		netip.MustParsePrefix("100.64.0.0/10"),   // carrier-grade NAT
		netip.MustParsePrefix("192.0.0.0/24"),    // protocol assignments
		netip.MustParsePrefix("192.0.2.0/24"),    // documentation
		netip.MustParsePrefix("192.88.99.0/24"),  // 6to4 relays
		netip.MustParsePrefix("198.18.0.0/15"),   // benchmarking
		netip.MustParsePrefix("198.51.100.0/24"), // documentation
		netip.MustParsePrefix("203.0.113.0/24"),  // documentation
		netip.MustParsePrefix("240.0.0.0/4"),     // reserved
		netip.MustParsePrefix("2001::/23"),       // protocol assignments, including Teredo
		netip.MustParsePrefix("2001:db8::/32"),   // documentation
		netip.MustParsePrefix("2002::/16"),       // 6to4, which embeds an IPv4 address
		netip.MustParsePrefix("3fff::/20"),       // documentation
	}
)

// checkAddress keeps a feed's image URL from reaching the server's own network.
func checkAddress(address netip.Addr, allowLoopback bool) error {
	address = address.Unmap()
	if isPublicAddress(address) || (allowLoopback && address.IsLoopback()) {
		return nil
	}
	return fmt.Errorf("%w: %s", errAddressNotPublic, address)
}

func isPublicAddress(address netip.Addr) bool {
	if !address.IsGlobalUnicast() || address.IsPrivate() || (address.Is6() && !globalIPv6Network.Contains(address)) {
		return false
	}
	return !slices.ContainsFunc(specialPurposeNetworks, func(network netip.Prefix) bool { return network.Contains(address) })
}
