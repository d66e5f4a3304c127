package email

import "crypto/x509"

// TrustCertificates replaces the system's root certificates.
func (s *SMTPSender) TrustCertificates(roots *x509.CertPool) { s.tlsConfig.RootCAs = roots }

// SetServerAddress lets a test reach a loopback server under the host name of a remote one.
func (s *SMTPSender) SetServerAddress(address string) { s.serverAddress = address }
