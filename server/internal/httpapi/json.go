package httpapi

import (
	"io"

	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// The setting is process-wide and not synchronised. Here it covers every entry point and the tests.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
}

// jsonCodec replaces encoding/json, which costs more than the database on a large request or response.
type jsonCodec struct{}

func (jsonCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}

func (jsonCodec) Unmarshal(data []byte, target any) error {
	return json.Unmarshal(data, target)
}

func (jsonCodec) MarshalWrite(writer io.Writer, value any) error {
	return json.NewEncoder(writer).Encode(value)
}

// UnmarshalRead buffers the body, which limitRequest bounds, because the library's stream decoder is slower.
func (jsonCodec) UnmarshalRead(reader io.Reader, target any) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	return json.Unmarshal(data, target)
}
