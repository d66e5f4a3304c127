package reminder

import (
	"dearday/server/internal/api"
	"dearday/server/internal/email"
)

func renderConfirmationPage(locale api.Locale) (string, error) {
	texts := getTranslation(locale)
	return email.RenderHTML(email.Content{
		Locale:       string(locale),
		Title:        texts.confirmationHeading,
		Heading:      texts.confirmationHeading,
		Introduction: texts.confirmationText,
		SubmitLabel:  texts.unsubscribeLabel,
		Hint:         texts.resubscribeHint,
	})
}

func renderUnsubscribedPage(locale api.Locale) (string, error) {
	texts := getTranslation(locale)
	return email.RenderHTML(email.Content{
		Locale:       string(locale),
		Title:        texts.unsubscribedHeading,
		Heading:      texts.unsubscribedHeading,
		Introduction: texts.unsubscribedText,
		Hint:         texts.resubscribeHint,
	})
}

// RenderUnknownTokenPage returns the page for ErrUnknownToken. It has both languages, because no user is known.
func RenderUnknownTokenPage() (string, error) {
	return email.RenderHTML(email.Content{
		Locale:       string(api.LocaleEn),
		Title:        "This link doesn’t work",
		Heading:      "This link doesn’t work",
		Introduction: "It is incomplete, or its account has been deleted. You can also turn reminder e-mails off in the app’s settings.",
		Hint:         "Dieser Link ist unvollständig, oder das Konto wurde gelöscht. Du kannst die E-Mails auch in den Einstellungen der App ausschalten.",
	})
}
