package catalog

import (
	"net/url"
	"strings"
)

// parseDeeplink returns the normalised link, or "" unless it is an http or https URL.
func parseDeeplink(link string) string {
	parsed, isValid := parseWebURL(link)
	if !isValid {
		return ""
	}
	// Release builds of the app block cleartext traffic. An explicit port has no known https counterpart.
	if parsed.Port() == "" {
		parsed.Scheme = "https"
	}
	return parsed.String()
}

// findImageURL returns the first of links that is an http or https URL, or "".
func findImageURL(links []string) string {
	for _, link := range links {
		if parsed, isValid := parseWebURL(link); isValid {
			return parsed.String()
		}
	}
	return ""
}

func parseWebURL(link string) (*url.URL, bool) {
	// Shop templates write links without a scheme, such as "//cdn.example/a.jpg".
	if strings.HasPrefix(link, "//") {
		link = "https:" + link
	}
	parsed, err := url.Parse(strings.ReplaceAll(link, " ", "%20"))
	return parsed, err == nil && parsed.Hostname() != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}
