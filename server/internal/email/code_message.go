package email

import (
	"fmt"
	"time"
)

// BuildCodeMessage returns the sign-in mail, in German for locale "de" and otherwise in English.
// lifetime is how long code stays valid.
func BuildCodeMessage(to, code, locale string, lifetime time.Duration) (Message, error) {
	minuteCount := int(lifetime.Minutes())
	if locale == "de" {
		return BuildMessage(to, Content{
			Locale:       "de",
			Title:        code + " ist dein Dearday-Code",
			Heading:      "Dein Anmeldecode",
			Introduction: "Gib diesen Code in der App ein, um dich anzumelden:",
			Code:         code,
			Hint:         fmt.Sprintf("Er gilt %d Minuten und nur einmal. Gib ihn an niemanden weiter.", minuteCount),
			Footer:       "Du hast keinen Code angefordert? Dann kannst du diese E-Mail einfach löschen. Ohne den Code kann sich niemand anmelden.",
		})
	}
	return BuildMessage(to, Content{
		Locale:       "en",
		Title:        code + " is your Dearday code",
		Heading:      "Your sign-in code",
		Introduction: "Enter this code in the app to sign in:",
		Code:         code,
		Hint:         fmt.Sprintf("It works once and expires in %d minutes. Don’t share it with anyone.", minuteCount),
		Footer:       "Didn’t ask for a code? You can simply delete this e-mail. Nobody can sign in without the code.",
	})
}
