openapi: 3.0.3
info:
  title: Dearday API
  version: 1.0.0
  description: |
    Accounts, record sync, reminder e-mails and gift suggestions for the Dearday app.
    String lengths count Unicode code points. Request bodies are limited to 4 MiB.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      tags: [health]
      summary: Report that the server is reachable.
      security: []
      responses:
        "204": { description: The server is reachable. }

  /auth/code:
    post:
      operationId: requestCode
      tags: [auth]
      summary: Send a 6-digit sign-in code. Known and unknown addresses get the same response.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CodeRequest" }
      responses:
        "204": { description: The code was handed to the mail server. }
        default: { $ref: "#/components/responses/Error" }
  /auth/verify:
    post:
      operationId: verifyCode
      tags: [auth]
      summary: Exchange a code for a session token, creating the account on first use.
      description: |
        A wrong code returns 401 `code_invalid` with `attempts_remaining`. An expired, used or
        exhausted code returns 401 `code_expired`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/VerifyRequest" }
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Error" }
  /auth/session:
    delete:
      operationId: revokeSession
      tags: [auth]
      summary: Revoke the calling session, with its device token and notification coverage.
      responses:
        "204": { description: The session is revoked. }
        default: { $ref: "#/components/responses/Error" }
  /device-token:
    put:
      operationId: registerDeviceToken
      tags: [auth]
      summary: Store the calling session's device push token.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DeviceToken" }
      responses:
        "204": { description: The token is stored. }
        default: { $ref: "#/components/responses/Error" }

  /sync:
    get:
      operationId: pullChanges
      tags: [sync]
      summary: Read the records and tombstones of the 2,000 revisions after `cursor`.
      description: Returns 409 `revision_conflict` when `known_revision` is above the session's.
      parameters:
        - { name: cursor, in: query, schema: { $ref: "#/components/schemas/Revision" } }
        - { name: known_revision, in: query, schema: { $ref: "#/components/schemas/Revision" } }
      responses:
        "200":
          description: One page of changes.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PullResponse" }
        default: { $ref: "#/components/responses/Error" }
    put:
      operationId: pushChanges
      tags: [sync]
      summary: Apply queued changes in one transaction. The newer `updated_at` wins.
      description: Returns 409 `revision_conflict` when `known_revision` is above the session's.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PushRequest" }
      responses:
        "200":
          description: One result per change, in request order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PushResponse" }
        default: { $ref: "#/components/responses/Error" }
  /live:
    get:
      operationId: openLiveUpdates
      tags: [live]
      summary: Open a WebSocket that announces each new revision.
      description: |
        The client's first message is `{"token": "<session token>"}`. The server then sends
        `{"revision": 42}` once, and again after every change. It closes with code 4401 when the
        token is invalid, the session is revoked or the account is deleted.
      security: []
      responses:
        "101": { description: Switching to the WebSocket protocol. }
  /gifts:
    post:
      operationId: saveGift
      tags: [sync]
      summary: Store one gift through the same write path as `PUT /sync`.
      requestBody:
        required: true
        content:
          application/json:
            # The server decodes the gift field by field, so that an error can name the field.
            schema: { allOf: [{ $ref: "#/components/schemas/Gift" }], x-go-type: "map[string]json.RawMessage" }
      responses:
        "204": { description: This version of the gift or a newer one is stored. }
        default: { $ref: "#/components/responses/Error" }

  /reminders:
    put:
      operationId: replaceSchedule
      tags: [reminders]
      summary: Replace the user's pending reminders and store the calling session's coverage.
      description: Returns 409 `revision_stale` when `revision` is not the user's current revision.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Schedule" }
      responses:
        "204": { description: The schedule is stored. }
        default: { $ref: "#/components/responses/Error" }
  /reminders/coverage:
    put:
      operationId: renewCoverage
      tags: [reminders]
      summary: Renew the calling session's coverage of an unchanged schedule.
      description: |
        Returns 409 `schedule_outdated` when `schedule_hash` differs from the stored schedule's;
        the client then calls `PUT /reminders`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Coverage" }
      responses:
        "204": { description: The coverage is stored. }
        default: { $ref: "#/components/responses/Error" }
  /unsubscribe:
    parameters:
      - { name: token, in: query, required: true, schema: { type: string } }
    get:
      operationId: getUnsubscribePage
      tags: [reminders]
      summary: Show a confirmation form. Changes nothing.
      security: []
      responses:
        "200": { $ref: "#/components/responses/Page" }
        "404": { $ref: "#/components/responses/Page" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: unsubscribeUser
      tags: [reminders]
      summary: Set `email_reminders` to `never` (RFC 8058 one-click unsubscribe).
      security: []
      responses:
        "200": { $ref: "#/components/responses/Page" }
        "404": { $ref: "#/components/responses/Page" }
        default: { $ref: "#/components/responses/Error" }

  /products:
    get:
      operationId: suggestProducts
      tags: [products]
      summary: Rank one page of at most 20 products, at most 4 per partner, and record them as shown.
      parameters:
        - { name: contact_id, in: query, schema: { type: string, format: uuid } }
        - { name: age, in: query, schema: { type: integer, minimum: 0, maximum: 120 } }
        - name: interests
          in: query
          schema: { type: array, items: { $ref: "#/components/schemas/Interest" } }
        - { name: category, in: query, schema: { $ref: "#/components/schemas/Category" } }
        - name: only_category
          in: query
          description: Makes `category` a filter instead of a one-point preference.
          schema: { type: boolean }
        - { name: min_price_cents, in: query, schema: { type: integer, minimum: 0, maximum: 100000 } }
        - { name: max_price_cents, in: query, schema: { type: integer, minimum: 0, maximum: 100000 } }
        - name: search_id
          in: query
          description: Client-generated. Products shown by this search at a lower `page_index` are excluded.
          schema: { type: string, format: uuid }
        - name: page_index
          in: query
          description: Counts this search's pages from 0, so that a retried request skips no product.
          schema: { type: integer, minimum: 0, maximum: 100000 }
      responses:
        "200":
          description: One page, best match first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ProductPage" }
        default: { $ref: "#/components/responses/Error" }
  /products/{product_id}:
    get:
      operationId: getProduct
      tags: [products]
      summary: Read one product. Returns 404 when it is unknown or inactive.
      parameters:
        - { name: product_id, in: path, required: true, schema: { type: string } }
      responses:
        "200":
          description: The product.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Product" }
        default: { $ref: "#/components/responses/Error" }
  /products/{product_id}/image:
    get:
      operationId: getProductImage
      tags: [products]
      summary: Serve the product's image, so that the phone does not contact the partner.
      security: []
      parameters:
        - { name: product_id, in: path, required: true, schema: { type: string } }
      responses:
        "200":
          description: A raster image.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Error" }

  /feedback:
    post:
      operationId: sendFeedback
      tags: [feedback]
      summary: Store feedback. Repeating an `id` stores it once.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/FeedbackRequest" }
      responses:
        "204": { description: The feedback is stored. }
        default: { $ref: "#/components/responses/Error" }
  /account:
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Delete every row of the user. Their sessions then get 401 `account_deleted`.
      responses:
        "204": { description: The account is deleted. }
        default: { $ref: "#/components/responses/Error" }
  /account/export:
    get:
      operationId: exportAccount
      tags: [account]
      summary: Read everything that the account holds.
      responses:
        "200":
          description: The export file's content.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AccountExport" }
        default: { $ref: "#/components/responses/Error" }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  responses:
    Error:
      description: The request failed and changed no record.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/ErrorBody" }
    Page:
      description: A page for the browser.
      content:
        text/html:
          schema: { type: string }

  schemas:
    ErrorCode:
      type: string
      enum:
        - malformed_request
        - invalid_field
        - limit_exceeded
        - rate_limited
        - unauthorized
        - account_deleted
        - code_invalid
        - code_expired
        - not_found
        - clock_skew
        - contact_missing
        - revision_conflict
        - revision_stale
        - schedule_outdated
        - mail_unavailable
        - image_unavailable
        - internal_error
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message: { type: string, description: Technical English for developers. }
        field: { type: string }
        limit: { type: integer, description: Set with `limit_exceeded`. }
        retry_after_seconds: { type: integer, description: Set with `rate_limited`. }
        attempts_remaining: { type: integer, description: Set with `code_invalid`. }

    Revision: { type: integer, format: int64, minimum: 0 }
    Locale: { type: string, enum: [de, en] }
    Platform: { type: string, enum: [ios, android] }
    Relation:
      type: string
      enum: [parent, sibling, child, partner, grandparent, friend, colleague, other]
    OccasionKind: { type: string, enum: [birthday, anniversary, name_day, other] }
    GiftStatus: { type: string, enum: [idea, ordered, given] }
    ReminderType: { type: string, enum: [occasion, gift_search, call] }
    ReminderStatus: { type: string, enum: [scheduled, sent, done, snoozed, cancelled] }
    OverrideStatus: { type: string, enum: [done, snoozed] }
    EmailReminderMode: { type: string, enum: [when_inactive, always, never] }
    DeletableRecordType: { type: string, enum: [contact, occasion, note, gift, reminder_override] }
    Interest:
      type: string
      enum:
        [
          hiking, camping, reading, cycling, running, fitness, yoga, football, water_sports,
          winter_sports, travel, cooking, baking, barbecue, coffee, tea, wine, beer_spirits, sweets,
          gardening, interior_design, diy, arts_crafts, photography, music, movies, video_games,
          board_games, technology, wellness, fashion, pets,
        ]
    Category:
      type: string
      description: "`other` holds the products that no classification rule matches."
      enum:
        [
          books, music_movies, toys_games, electronics, home_garden, kitchen, food_drink, beauty,
          fashion_jewelry, sports_outdoors, crafts_stationery, experiences, other,
        ]

    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, description: Trimmed and lower-cased by the server. }
        locale: { $ref: "#/components/schemas/Locale" }
    VerifyRequest:
      type: object
      description: "`locale` and `timezone` initialise the settings of a new account."
      required: [email, code]
      properties:
        email: { type: string }
        code: { type: string, description: Six digits. White space and hyphens are ignored. }
        locale: { $ref: "#/components/schemas/Locale" }
        timezone: { type: string }
    Session:
      type: object
      required: [token, email, settings]
      properties:
        token: { type: string }
        email: { type: string }
        settings: { $ref: "#/components/schemas/Settings" }
    DeviceToken:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 4096 }
        platform: { $ref: "#/components/schemas/Platform" }

    Settings:
      type: object
      description: |
        One record per user, whose `id` is the nil UUID. A new account's `updated_at` is the Unix
        epoch, so that any settings held by a phone are newer.
      required:
        [id, display_name, reminder_time, default_lead_days, timezone, locale, email_reminders, onboarding_completed, updated_at]
      properties:
        id: { type: string, format: uuid }
        display_name: { type: string, maxLength: 80 }
        reminder_time: { type: string, pattern: "^([01][0-9]|2[0-3]):[0-5][0-9]$" }
        default_lead_days: { type: integer, minimum: 0, maximum: 60 }
        timezone: { type: string, description: IANA time zone name. }
        locale: { $ref: "#/components/schemas/Locale" }
        email_reminders: { $ref: "#/components/schemas/EmailReminderMode" }
        onboarding_completed: { type: boolean }
        updated_at: { type: string, format: date-time }
    Address:
      type: object
      required: [street, postcode, city, country]
      properties:
        street: { type: string, maxLength: 120 }
        postcode: { type: string, maxLength: 20 }
        city: { type: string, maxLength: 80 }
        country: { type: string, maxLength: 80 }
    Contact:
      type: object
      required:
        [
          id, name, relation, birth_day, birth_month, birth_year, interests, call_frequency_days,
          last_called_at, address, phone, address_book_id, reminders_paused, created_at, updated_at,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 80 }
        relation: { $ref: "#/components/schemas/Relation" }
        birth_day: { type: integer, nullable: true, minimum: 1, maximum: 31 }
        birth_month: { type: integer, nullable: true, minimum: 1, maximum: 12 }
        birth_year: { type: integer, nullable: true, minimum: 1900 }
        interests: { type: array, items: { $ref: "#/components/schemas/Interest" } }
        call_frequency_days: { type: integer, nullable: true, description: "7, 14, 30 or 90." }
        last_called_at: { type: string, format: date, nullable: true }
        address:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Address" }]
        phone: { type: string, nullable: true, minLength: 1, maxLength: 40 }
        address_book_id:
          type: string
          nullable: true
          maxLength: 200
          description: The id of the address-book entry that this contact was imported from.
        reminders_paused: { type: boolean }
        created_at: { type: string, format: date-time }
        updated_at: { type: string, format: date-time }
    Occasion:
      type: object
      description: A contact's birthday occasion has the same `id` as the contact.
      required: [id, contact_id, kind, title, date, has_year, repeats_yearly, lead_days, updated_at]
      properties:
        id: { type: string, format: uuid }
        contact_id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/OccasionKind" }
        title: { type: string, maxLength: 80, description: "When empty, the app shows the name of `kind`." }
        date: { type: string, format: date, description: Years 1900 to 2200. The year is 2000 when `has_year` is false. }
        has_year: { type: boolean }
        repeats_yearly: { type: boolean }
        lead_days: { type: integer, minimum: 0, maximum: 60 }
        updated_at: { type: string, format: date-time }
    Note:
      type: object
      required: [id, contact_id, body, created_at, updated_at]
      properties:
        id: { type: string, format: uuid }
        contact_id: { type: string, format: uuid }
        body: { type: string, minLength: 1, maxLength: 2000 }
        created_at: { type: string, format: date-time }
        updated_at: { type: string, format: date-time }
    Gift:
      type: object
      description: Copies the product's title, partner and price. `occasion_id` may name a deleted occasion.
      required:
        [id, contact_id, occasion_id, occurrence_date, product_id, title, partner, price_cents, status, created_at, updated_at]
      properties:
        id: { type: string, format: uuid }
        contact_id: { type: string, format: uuid }
        occasion_id: { type: string, format: uuid, nullable: true }
        occurrence_date: { type: string, format: date, nullable: true }
        product_id: { type: string, nullable: true, maxLength: 300 }
        title: { type: string, minLength: 1, maxLength: 200 }
        partner: { type: string, nullable: true, maxLength: 80 }
        price_cents: { type: integer, nullable: true, minimum: 0, maximum: 99999999 }
        status: { $ref: "#/components/schemas/GiftStatus" }
        created_at: { type: string, format: date-time }
        updated_at: { type: string, format: date-time }
    ReminderOverride:
      type: object
      required: [id, contact_id, status, snoozed_until, updated_at]
      properties:
        id: { $ref: "#/components/schemas/ReminderId" }
        contact_id: { type: string, format: uuid }
        status: { $ref: "#/components/schemas/OverrideStatus" }
        snoozed_until: { type: string, format: date, nullable: true }
        updated_at: { type: string, format: date-time }
    ReminderId:
      type: string
      minLength: 1
      maxLength: 80
      description: "`<reminder type>:<occasion or contact id>:<occurrence date>`"
    Tombstone:
      type: object
      description: A contact's tombstone is final and also deletes the contact's other records.
      required: [record_type, id, updated_at]
      properties:
        record_type: { $ref: "#/components/schemas/DeletableRecordType" }
        id: { type: string, minLength: 1, maxLength: 80 }
        updated_at: { type: string, format: date-time }

    SettingsChange:
      type: object
      required: [type, record]
      properties:
        type: { type: string, enum: [settings] }
        record: { $ref: "#/components/schemas/Settings" }
    ContactChange:
      type: object
      required: [type, record]
      properties:
        type: { type: string, enum: [contact] }
        record: { $ref: "#/components/schemas/Contact" }
    OccasionChange:
      type: object
      required: [type, record]
      properties:
        type: { type: string, enum: [occasion] }
        record: { $ref: "#/components/schemas/Occasion" }
    NoteChange:
      type: object
      required: [type, record]
      properties:
        type: { type: string, enum: [note] }
        record: { $ref: "#/components/schemas/Note" }
    GiftChange:
      type: object
      required: [type, record]
      properties:
        type: { type: string, enum: [gift] }
        record: { $ref: "#/components/schemas/Gift" }
    ReminderOverrideChange:
      type: object
      required: [type, record]
      properties:
        type: { type: string, enum: [reminder_override] }
        record: { $ref: "#/components/schemas/ReminderOverride" }
    TombstoneChange:
      type: object
      required: [type, record]
      properties:
        type: { type: string, enum: [tombstone] }
        record: { $ref: "#/components/schemas/Tombstone" }
    Change:
      oneOf:
        - $ref: "#/components/schemas/SettingsChange"
        - $ref: "#/components/schemas/ContactChange"
        - $ref: "#/components/schemas/OccasionChange"
        - $ref: "#/components/schemas/NoteChange"
        - $ref: "#/components/schemas/GiftChange"
        - $ref: "#/components/schemas/ReminderOverrideChange"
        - $ref: "#/components/schemas/TombstoneChange"
    ChangeStatus: { type: string, enum: [applied, superseded, rejected] }
    ChangeResult:
      type: object
      description: |
        `superseded` carries `stored_record`: the stored version with an equal or newer
        `updated_at`, or the tombstone of the record's deleted contact. `rejected` carries `error`.
      required: [status]
      properties:
        status: { $ref: "#/components/schemas/ChangeStatus" }
        stored_record: { $ref: "#/components/schemas/Change" }
        error: { $ref: "#/components/schemas/ErrorBody" }
    PushRequest:
      type: object
      required: [changes]
      properties:
        known_revision: { $ref: "#/components/schemas/Revision" }
        changes: { type: array, maxItems: 200, items: { $ref: "#/components/schemas/Change" } }
    PushResponse:
      type: object
      required: [revision, server_time, results]
      properties:
        revision: { $ref: "#/components/schemas/Revision" }
        server_time: { type: string, format: date-time, description: Lets the phone correct a `clock_skew` rejection. }
        results: { type: array, items: { $ref: "#/components/schemas/ChangeResult" } }
    PullResponse:
      type: object
      required: [revision, cursor, has_more, contacts, occasions, notes, gifts, reminder_overrides, tombstones]
      properties:
        revision: { $ref: "#/components/schemas/Revision" }
        cursor: { $ref: "#/components/schemas/Revision" }
        has_more: { type: boolean }
        renewed_token: { type: string, description: Replaces a session token that is more than a day old. }
        settings: { $ref: "#/components/schemas/Settings" }
        contacts: { type: array, items: { $ref: "#/components/schemas/Contact" } }
        occasions: { type: array, items: { $ref: "#/components/schemas/Occasion" } }
        notes: { type: array, items: { $ref: "#/components/schemas/Note" } }
        gifts: { type: array, items: { $ref: "#/components/schemas/Gift" } }
        reminder_overrides: { type: array, items: { $ref: "#/components/schemas/ReminderOverride" } }
        tombstones: { type: array, items: { $ref: "#/components/schemas/Tombstone" } }

    ScheduledReminder:
      type: object
      description: A phone uploads the statuses `scheduled`, `snoozed` and `done`.
      required: [id, contact_id, type, status, due_at, local_date, text]
      properties:
        id: { $ref: "#/components/schemas/ReminderId" }
        contact_id: { type: string, format: uuid }
        type: { $ref: "#/components/schemas/ReminderType" }
        status: { $ref: "#/components/schemas/ReminderStatus" }
        due_at: { type: string, format: date-time, description: For a snoozed reminder this is the end of the snooze. }
        local_date: { type: string, format: date, description: The date of `due_at` in the user's time zone. }
        text: { type: string, minLength: 1, maxLength: 300, description: Localised and true on `local_date`. }
    Coverage:
      type: object
      required: [schedule_hash, schedule_ends_at, scheduled_until]
      properties:
        schedule_hash: { type: string, minLength: 1, maxLength: 128, description: Computed by the phone and opaque to the server. }
        schedule_ends_at: { type: string, format: date-time, description: The end of the period that the schedule was computed for. }
        scheduled_until:
          type: string
          format: date-time
          nullable: true
          description: The end of this phone's local notifications, capped at 30 days ahead. Null without permission.
    Schedule:
      type: object
      required: [revision, coverage, reminders]
      properties:
        revision: { $ref: "#/components/schemas/Revision" }
        coverage: { $ref: "#/components/schemas/Coverage" }
        reminders: { type: array, maxItems: 10000, items: { $ref: "#/components/schemas/ScheduledReminder" } }

    Product:
      type: object
      required: [id, partner, title, description, category, price_cents, min_age, max_age, interests, deeplink_url]
      properties:
        id: { type: string, maxLength: 300, description: "`<partner>:<feed id>`" }
        partner: { type: string, maxLength: 80 }
        title: { type: string, maxLength: 200 }
        description: { type: string }
        category: { $ref: "#/components/schemas/Category" }
        price_cents: { type: integer }
        min_age: { type: integer }
        max_age: { type: integer }
        interests: { type: array, items: { $ref: "#/components/schemas/Interest" } }
        deeplink_url: { type: string }
    ProductPage:
      type: object
      required: [products, match_count, has_more]
      properties:
        products: { type: array, items: { $ref: "#/components/schemas/Product" } }
        match_count: { type: integer, description: "Products that pass the filters, including those this search has shown." }
        has_more: { type: boolean }

    Diagnostics:
      type: object
      required:
        [app_version, platform, os_version, locale, timezone, notification_permission, contact_count, pending_change_count]
      properties:
        app_version: { type: string, maxLength: 80 }
        platform: { type: string, maxLength: 80 }
        os_version: { type: string, maxLength: 80 }
        locale: { type: string, maxLength: 80 }
        timezone: { type: string, maxLength: 80 }
        notification_permission: { type: string, maxLength: 80 }
        contact_count: { type: integer }
        pending_change_count: { type: integer }
    FeedbackRequest:
      type: object
      required: [body]
      properties:
        id: { type: string, format: uuid }
        body: { type: string, minLength: 1, maxLength: 2000 }
        diagnostics: { $ref: "#/components/schemas/Diagnostics" }

    ExportedFeedback:
      type: object
      required: [id, body, created_at]
      properties:
        id: { type: string, format: uuid }
        body: { type: string }
        diagnostics: { $ref: "#/components/schemas/Diagnostics" }
        created_at: { type: string, format: date-time }
    ExportedSuggestionView:
      type: object
      required: [product_id, contact_id, shown_at]
      properties:
        product_id: { type: string }
        contact_id: { type: string, format: uuid, nullable: true }
        shown_at: { type: string, format: date-time }
    ExportedSession:
      type: object
      required: [created_at, expires_at, scheduled_until]
      properties:
        created_at: { type: string, format: date-time }
        expires_at: { type: string, format: date-time }
        scheduled_until: { type: string, format: date-time, nullable: true }
    ExportedReminderMail:
      type: object
      required: [local_date, sent_at]
      properties:
        local_date: { type: string, format: date }
        sent_at: { type: string, format: date-time, nullable: true }
    AccountExport:
      type: object
      required:
        [
          format_version, exported_at, email, created_at, settings, contacts, occasions, notes, gifts,
          reminder_overrides, tombstones, reminders, reminder_mails, suggestion_views, feedback,
          sessions, device_tokens,
        ]
      properties:
        format_version: { type: integer }
        exported_at: { type: string, format: date-time }
        email: { type: string }
        created_at: { type: string, format: date-time }
        settings: { $ref: "#/components/schemas/Settings" }
        contacts: { type: array, items: { $ref: "#/components/schemas/Contact" } }
        occasions: { type: array, items: { $ref: "#/components/schemas/Occasion" } }
        notes: { type: array, items: { $ref: "#/components/schemas/Note" } }
        gifts: { type: array, items: { $ref: "#/components/schemas/Gift" } }
        reminder_overrides: { type: array, items: { $ref: "#/components/schemas/ReminderOverride" } }
        tombstones: { type: array, items: { $ref: "#/components/schemas/Tombstone" } }
        reminders: { type: array, items: { $ref: "#/components/schemas/ScheduledReminder" } }
        reminder_mails: { type: array, items: { $ref: "#/components/schemas/ExportedReminderMail" } }
        suggestion_views: { type: array, items: { $ref: "#/components/schemas/ExportedSuggestionView" } }
        feedback: { type: array, items: { $ref: "#/components/schemas/ExportedFeedback" } }
        sessions: { type: array, items: { $ref: "#/components/schemas/ExportedSession" } }
        device_tokens: { type: array, items: { $ref: "#/components/schemas/DeviceToken" } }
