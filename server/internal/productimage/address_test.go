package productimage

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

var loopbackAddresses = []string{"127.0.0.1", "127.8.9.10", "::1", "::ffff:127.0.0.1"}

func TestCheckAddressAcceptsPublicAddresses(t *testing.T) {
	for _, address := range []string{"93.184.216.34", "172.32.0.1", "::ffff:93.184.216.34", "2a00:1450::1"} {
		assert.NoError(t, checkAddress(netip.MustParseAddr(address), false), address)
	}
}

func TestCheckAddressRejectsLoopbackByDefault(t *testing.T) {
	for _, address := range loopbackAddresses {
		assert.ErrorIs(t, checkAddress(netip.MustParseAddr(address), false), errAddressNotPublic, address)
	}
}

func TestCheckAddressAcceptsLoopbackWhenAllowed(t *testing.T) {
	for _, address := range loopbackAddresses {
		assert.NoError(t, checkAddress(netip.MustParseAddr(address), true), address)
	}
}

func TestCheckAddressRejectsOtherNonPublicAddressesEvenWithLoopbackAllowed(t *testing.T) {
	for _, address := range []string{
		"0.0.0.0", "0.1.2.3", "10.0.0.1", "100.64.0.1", "169.254.10.10", "172.16.0.1", "192.0.0.8", "192.168.1.1",
		"198.18.0.1", "224.0.0.1", "240.0.0.1", "255.255.255.255",
		"::", "::ffff:10.0.0.1", "::a00:1", "64:ff9b::a00:1", "2001::1", "2002:a00:1::", "fd00::1", "fe80::1%eth0", "ff02::1",
	} {
		assert.ErrorIs(t, checkAddress(netip.MustParseAddr(address), true), errAddressNotPublic, address)
	}
}
