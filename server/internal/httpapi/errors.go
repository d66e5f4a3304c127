package httpapi

import (
	"context"
	"errors"
	"net/http"
	"strconv"

	"github.com/goccy/go-json"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
)

// statusClientDisconnected follows nginx. It keeps abandoned requests apart from server errors in the log.
const statusClientDisconnected = 499

func getStatus(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeMalformedRequest, api.ErrorCodeInvalidField:
		return http.StatusBadRequest
	case api.ErrorCodeUnauthorized, api.ErrorCodeAccountDeleted, api.ErrorCodeCodeInvalid, api.ErrorCodeCodeExpired:
		return http.StatusUnauthorized
	case api.ErrorCodeNotFound:
		return http.StatusNotFound
	case api.ErrorCodeRevisionConflict, api.ErrorCodeRevisionStale, api.ErrorCodeScheduleOutdated:
		return http.StatusConflict
	case api.ErrorCodeLimitExceeded:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeClockSkew, api.ErrorCodeContactMissing:
		return http.StatusUnprocessableEntity
	case api.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case api.ErrorCodeImageUnavailable:
		return http.StatusBadGateway
	case api.ErrorCodeMailUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusInternalServerError
	}
}

// writeError sends an apierror.Error as it is. It logs any other error and sends internal_error.
func (s *Server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	if errors.Is(r.Context().Err(), context.Canceled) {
		w.WriteHeader(statusClientDisconnected)
		return
	}
	apiError, isAPIError := errors.AsType[*apierror.Error](err)
	if !isAPIError {
		s.Logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
		apiError = apierror.New(api.ErrorCodeInternalError, "the server could not complete the request")
	}
	if apiError.RetryAfterSeconds != nil {
		w.Header().Set("Retry-After", strconv.Itoa(*apiError.RetryAfterSeconds))
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(getStatus(apiError.Code))
	// A write error means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(apiError)
}

func (s *Server) writeDecodeError(w http.ResponseWriter, r *http.Request, err error) {
	s.writeError(w, r, convertDecodeError(err))
}

// convertDecodeError replaces the errors of the generated decoders, whose text names Go types.
func convertDecodeError(err error) *apierror.Error {
	if _, found := errors.AsType[*http.MaxBytesError](err); found {
		return apierror.NewLimitExceeded("bytes", maxBodyBytes)
	}
	if typeError, found := errors.AsType[*json.UnmarshalTypeError](err); found && typeError.Field != "" {
		return apierror.NewInvalidField(typeError.Field, "has the wrong type or format")
	}
	if formatError, found := errors.AsType[*api.InvalidParamFormatError](err); found {
		return apierror.NewInvalidField(formatError.ParamName, "has the wrong type or format")
	}
	if requiredError, found := errors.AsType[*api.RequiredParamError](err); found {
		return apierror.NewInvalidField(requiredError.ParamName, "is required")
	}
	return apierror.New(api.ErrorCodeMalformedRequest, "the body must be a JSON object with well-formed UUIDs, dates and timestamps")
}
