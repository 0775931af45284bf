openapi: 3.0.3
info:
  title: Squarely API
  version: 1.0.0
paths:
  /api/health:
    get:
      operationId: getHealth
      description: Responds with 503 when the database is unreachable.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request was refused.
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The server failed. The request can be retried.
components:
  schemas:
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    ErrorCode:
      enum:
      - invalid_request
      - code_incorrect
      - code_expired
      - social_token_invalid
      - email_unverified
      - not_authenticated
      - permission_denied
      - owner_cannot_leave
      - not_found
      - map_not_found
      - place_not_found
      - method_not_allowed
      - map_limit_reached
      - place_limit_reached
      - member_limit_reached
      - facility_limit_reached
      - map_has_new_places
      - map_has_members
      - map_kind_conflict
      - id_conflict
      - build_in_progress
      - place_deleted
      - map_deleted
      - invite_expired
      - invite_revoked
      - request_too_large
      - unsupported_media_type
      - throttled
      - server_error
      - service_unavailable
      type: string
      x-spec-enum-id: fc9a37c192ee3290
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          - degraded
          type: string
          x-spec-enum-id: b1fe020329707a88
          description: '`degraded` while Redis is unreachable.'
      required:
      - status
