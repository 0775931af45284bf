openapi: 3.0.3
info:
  title: Squarely API
  version: 1.0.0
paths:
  /api/account:
    get:
      operationId: getAccount
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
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
    patch:
      operationId: updateAccount
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountUpdateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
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
    delete:
      operationId: deleteAccount
      description: Deletes every owned map that is not transferred. Other members
        keep their places.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeleteRequest'
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/auth/code:
    post:
      operationId: requestSignInCode
      description: A repeat within `resendAfterSeconds` sends nothing, and the first
        code stays valid.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInCodeSent'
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
  /api/auth/providers:
    get:
      operationId: listSocialProviders
      description: A view that needs no session and ignores the Authorization header.
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SocialProviderList'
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
  /api/auth/sign-out:
    post:
      operationId: signOut
      description: Ends this device's session only.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/auth/social:
    post:
      operationId: signInWithProvider
      description: A view that needs no session and ignores the Authorization header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SocialSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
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
  /api/auth/verify:
    post:
      operationId: verifySignInCode
      description: A view that needs no session and ignores the Authorization header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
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
  /api/basemap:
    get:
      operationId: getBasemap
      description: A view that needs no session and ignores the Authorization header.
      tags:
      - basemap
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Basemap'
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
  /api/curator/events:
    get:
      operationId: listCuratorEvents
      tags:
      - curator
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CuratorEventList'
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
    post:
      operationId: createEvent
      description: Responds with 200 and the existing event on a retry.
      tags:
      - curator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CuratorEvent'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CuratorEvent'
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
  /api/curator/events/{event_id}:
    get:
      operationId: getCuratorEvent
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CuratorEvent'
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
    patch:
      operationId: updateEvent
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventChangesRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CuratorEvent'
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
    delete:
      operationId: deleteEvent
      description: A published event must be withdrawn first.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/curator/events/{event_id}/cover:
    put:
      operationId: setEventCover
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CoverRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CuratorEvent'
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
    delete:
      operationId: removeEventCover
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CuratorEvent'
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
  /api/curator/events/{event_id}/existing-paths:
    get:
      operationId: listExistingPaths
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExistingPathList'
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
  /api/curator/events/{event_id}/existing-paths/{path_id}:
    patch:
      operationId: updateExistingPath
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: path_id
        schema:
          type: string
        required: true
      tags:
      - curator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExistingPathChangesRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/curator/events/{event_id}/facilities:
    get:
      operationId: listFacilities
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FacilityList'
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
    post:
      operationId: addFacilities
      description: Adds all or none, skips known ids, and responds with every facility
        of the event.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FacilityListRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FacilityList'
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
  /api/curator/events/{event_id}/facilities/{facility_id}:
    patch:
      operationId: updateFacility
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: facility_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FacilityChangesRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Facility'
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
    delete:
      operationId: removeFacility
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: facility_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/curator/events/{event_id}/paths:
    get:
      operationId: listDrawnPaths
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DrawnPathList'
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
    post:
      operationId: addDrawnPaths
      description: Adds all or none, skips known ids, and responds with every drawn
        path of the event.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DrawnPathListRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DrawnPathList'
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
  /api/curator/events/{event_id}/paths/{path_id}:
    delete:
      operationId: removeDrawnPath
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: path_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/curator/events/{event_id}/publish:
    post:
      operationId: publishEvent
      description: Starts a build. Poll the event until `build.status` is `succeeded`
        or `failed`.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      security:
      - sessionToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CuratorEvent'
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
  /api/curator/events/{event_id}/warnings:
    get:
      operationId: listFacilityWarnings
      description: The facilities of the draft that no walking route reaches.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FacilityWarningList'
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
  /api/curator/events/{event_id}/withdraw:
    post:
      operationId: withdrawEvent
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - curator
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CuratorEvent'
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
  /api/device-token:
    put:
      operationId: setDeviceToken
      tags:
      - device-token
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceTokenRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
    delete:
      operationId: deleteDeviceToken
      tags:
      - device-token
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/events:
    get:
      operationId: listEvents
      description: Published events by start date, until a week after they end.
      tags:
      - events
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventMapList'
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
  /api/events/{event_id}/pack:
    get:
      operationId: getPack
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pack'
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
  /api/glyphs/{fontstack}/{start}-{end}.pbf:
    get:
      operationId: getGlyphs
      description: A view that needs no session and ignores the Authorization header.
      parameters:
      - in: path
        name: end
        schema:
          type: integer
        required: true
      - in: path
        name: fontstack
        schema:
          type: string
        required: true
      - in: path
        name: start
        schema:
          type: integer
        required: true
      tags:
      - glyphs
      responses:
        '200':
          content:
            application/x-protobuf:
              schema:
                type: string
                format: binary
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
  /api/guides:
    get:
      operationId: listGuides
      description: Lists the directory, nearest first, or newest first without `lat`
        and `lon`.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: page
        schema:
          type: integer
          maximum: 10000
          minimum: 1
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
      tags:
      - guides
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuidePage'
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
  /api/guides/{slug}:
    get:
      operationId: getGuide
      description: A view that needs no session and ignores the Authorization header.
      parameters:
      - in: path
        name: slug
        schema:
          type: string
        required: true
      tags:
      - guides
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Guide'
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
  /api/guides/{slug}/reports:
    post:
      operationId: reportGuide
      parameters:
      - in: path
        name: slug
        schema:
          type: string
        required: true
      tags:
      - guides
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuideReportRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/invites/{token}:
    get:
      operationId: getInvitePreview
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - invites
      security:
      - sessionToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePreview'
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
  /api/invites/{token}/join:
    post:
      operationId: joinMap
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - invites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Map'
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
  /api/maps:
    get:
      operationId: listMaps
      tags:
      - maps
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MapList'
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
    post:
      operationId: createMap
      description: Responds with 200 and the existing map to a retry, or to a second
        default map.
      tags:
      - maps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MapCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Map'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Map'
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
  /api/maps/{map_id}:
    patch:
      operationId: updateMap
      parameters:
      - in: path
        name: map_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MapUpdateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Map'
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
    delete:
      operationId: deleteMap
      description: A shared map's places return to their owners. Any other map's places
        are deleted.
      parameters:
      - in: path
        name: map_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MapDeleteRequest'
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/maps/{map_id}/invites:
    get:
      operationId: listInvites
      description: Lists the open invites, newest first.
      parameters:
      - in: path
        name: map_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maps
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InviteList'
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
    post:
      operationId: createInvite
      description: Makes a personal map shared.
      parameters:
      - in: path
        name: map_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maps
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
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
  /api/maps/{map_id}/invites/{invite_id}:
    delete:
      operationId: revokeInvite
      parameters:
      - in: path
        name: invite_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: map_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maps
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/maps/{map_id}/leave:
    post:
      operationId: leaveMap
      description: Moves the user's places, if any, to a new personal map named after
        this one.
      parameters:
      - in: path
        name: map_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maps
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/maps/{map_id}/members/{user_id}:
    delete:
      operationId: removeMember
      description: Returns the member's places to them, and revokes the map's invites.
      parameters:
      - in: path
        name: map_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maps
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/maps/{map_id}/places:
    get:
      operationId: getMapContent
      parameters:
      - in: path
        name: map_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maps
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MapContent'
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
  /api/maps/{map_id}/publish:
    post:
      operationId: publishGuide
      description: Also updates a published guide.
      parameters:
      - in: path
        name: map_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuidePublishRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Map'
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
  /api/maps/{map_id}/share-link:
    post:
      operationId: createShareLink
      description: Keeps the map's `shareSlug` if it has one.
      parameters:
      - in: path
        name: map_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maps
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Map'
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
  /api/maps/{map_id}/share-link/reset:
    post:
      operationId: resetShareLink
      parameters:
      - in: path
        name: map_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maps
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Map'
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
  /api/maps/{map_id}/unpublish:
    post:
      operationId: unpublishGuide
      parameters:
      - in: path
        name: map_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maps
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Map'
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
  /api/maps/order:
    put:
      operationId: reorderMaps
      tags:
      - maps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MapOrderRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/pings:
    get:
      operationId: listPings
      description: The map's active pings, newest first.
      parameters:
      - in: query
        name: mapId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PingList'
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
    post:
      operationId: sendPing
      description: Replaces the sender's ping in the map. A retry responds with 200
        and changes nothing.
      tags:
      - pings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPingRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ping'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ping'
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
  /api/pings/{ping_id}:
    delete:
      operationId: cancelPing
      parameters:
      - in: path
        name: ping_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pings
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/places:
    post:
      operationId: createPlace
      description: Responds with 200 and the stored place to a retry.
      tags:
      - places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlaceCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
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
  /api/places/{place_id}:
    patch:
      operationId: updatePlace
      description: The last write wins, field by field. A change to `private` always
        applies.
      parameters:
      - in: path
        name: place_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlaceUpdateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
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
    delete:
      operationId: deletePlace
      parameters:
      - in: path
        name: place_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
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
  /api/places/batch:
    post:
      operationId: applyPlaceBatch
      description: Applies the operations in order. Each succeeds or fails alone.
      tags:
      - places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlaceBatchRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceBatchResult'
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
  /api/reverse:
    get:
      operationId: reverseGeocode
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - reverse
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReverseResult'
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
  /api/search:
    get:
      operationId: searchGazetteer
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
        required: true
      tags:
      - search
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResultList'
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
  /api/sprites/{name}:
    get:
      operationId: getSprite
      description: '`name` is `light` or `dark`, then optionally `@2x`, then `.json`
        or `.png`.'
      parameters:
      - in: path
        name: name
        schema:
          type: string
        required: true
      tags:
      - sprites
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
            application/json:
              schema:
                type: object
                additionalProperties: {}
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
  /api/tiles/{z}/{x}/{y}:
    get:
      operationId: getTile
      description: A missing tile is a 404, because MapLibre reads a 204 as an empty
        tile.
      parameters:
      - in: path
        name: x
        schema:
          type: integer
        required: true
      - in: path
        name: y
        schema:
          type: integer
        required: true
      - in: path
        name: z
        schema:
          type: integer
        required: true
      tags:
      - tiles
      responses:
        '200':
          content:
            application/x-protobuf:
              schema:
                type: string
                format: binary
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
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        displayName:
          type: string
          readOnly: true
        isCurator:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - displayName
      - email
      - id
      - isCurator
    AccountDeleteRequest:
      type: object
      properties:
        transfers:
          type: array
          items:
            $ref: '#/components/schemas/MapTransferRequest'
    AccountUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - displayName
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
    Attribution:
      type: object
      properties:
        text:
          type: string
        url:
          type: string
      required:
      - text
      - url
    AuthenticateMessage:
      type: object
      description: The first and only message that a client sends on /api/socket.
      properties:
        type:
          enum:
          - authenticate
          type: string
          x-spec-enum-id: 2df79ccf365de462
        token:
          type: string
      required:
      - token
      - type
    Basemap:
      type: object
      properties:
        minZoom:
          type: integer
        maxZoom:
          type: integer
        attribution:
          type: array
          items:
            $ref: '#/components/schemas/Attribution'
        tileUrl:
          type: string
          description: 'A {z}/{x}/{y} template: absolute, or a path on this server.'
        defaultView:
          $ref: '#/components/schemas/DefaultView'
      required:
      - attribution
      - defaultView
      - maxZoom
      - minZoom
      - tileUrl
    BuildStatus:
      enum:
      - queued
      - running
      - succeeded
      - failed
      type: string
      x-spec-enum-id: 4445815caf376f5b
    CodeVerificationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    CoverRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: A JPEG, PNG or WebP image.
      required:
      - file
    CreateOperationRequest:
      type: object
      properties:
        type:
          enum:
          - create
          type: string
          x-spec-enum-id: 32903e66cfe548b0
        place:
          $ref: '#/components/schemas/PlaceCreateRequest'
      required:
      - place
      - type
    CuratorEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 60
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        timeZone:
          type: string
        bbox:
          type: array
          items:
            type: number
            format: double
          description: '[minLon, minLat, maxLon, maxLat]'
          maxItems: 4
          minItems: 4
        coverUrl:
          type: string
          format: uri
          nullable: true
        status:
          $ref: '#/components/schemas/EventStatus'
        version:
          type: integer
          description: The last version published, or 0.
        packSizeBytes:
          type: integer
          nullable: true
        hasUnpublishedChanges:
          type: boolean
        facilityCount:
          type: integer
        build:
          allOf:
          - $ref: '#/components/schemas/PackBuild'
          nullable: true
      required:
      - bbox
      - build
      - coverUrl
      - endsAt
      - facilityCount
      - hasUnpublishedChanges
      - id
      - packSizeBytes
      - startsAt
      - status
      - timeZone
      - title
      - version
    CuratorEventList:
      type: object
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/CuratorEvent'
      required:
      - events
    DefaultView:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        zoom:
          type: number
          format: double
      required:
      - lat
      - lon
      - zoom
    DeleteOperationRequest:
      type: object
      properties:
        type:
          enum:
          - delete
          type: string
          x-spec-enum-id: f49aa7c4d84ef7d7
        id:
          type: string
          format: uuid
      required:
      - id
      - type
    DevicePlatform:
      enum:
      - android
      - ios
      type: string
      x-spec-enum-id: 1adac1a0e8d1116f
    DeviceTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
        platform:
          $ref: '#/components/schemas/DevicePlatform'
      required:
      - platform
      - token
    DrawnPath:
      type: object
      properties:
        id:
          type: string
          format: uuid
        points:
          type: array
          items:
            $ref: '#/components/schemas/Position'
          maxItems: 5000
          minItems: 2
      required:
      - id
      - points
    DrawnPathList:
      type: object
      properties:
        paths:
          type: array
          items:
            $ref: '#/components/schemas/DrawnPath'
      required:
      - paths
    DrawnPathListRequest:
      type: object
      properties:
        paths:
          type: array
          items:
            $ref: '#/components/schemas/DrawnPathRequest'
      required:
      - paths
    DrawnPathRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        points:
          type: array
          items:
            $ref: '#/components/schemas/PositionRequest'
          maxItems: 5000
          minItems: 2
      required:
      - id
      - points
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
      - event_is_published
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
      x-spec-enum-id: f3e7e74938f0e59f
    EventChangesRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        timeZone:
          type: string
          minLength: 1
        bbox:
          type: array
          items:
            type: number
            format: double
          description: '[minLon, minLat, maxLon, maxLat]'
          maxItems: 4
          minItems: 4
    EventMap:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 60
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        timeZone:
          type: string
        bbox:
          type: array
          items:
            type: number
            format: double
          description: '[minLon, minLat, maxLon, maxLat]'
          maxItems: 4
          minItems: 4
        version:
          type: integer
        packSizeBytes:
          type: integer
        coverUrl:
          type: string
          format: uri
          nullable: true
      required:
      - bbox
      - coverUrl
      - endsAt
      - id
      - packSizeBytes
      - startsAt
      - timeZone
      - title
      - version
    EventMapList:
      type: object
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/EventMap'
      required:
      - events
    EventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 60
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        timeZone:
          type: string
          minLength: 1
        bbox:
          type: array
          items:
            type: number
            format: double
          description: '[minLon, minLat, maxLon, maxLat]'
          maxItems: 4
          minItems: 4
      required:
      - bbox
      - endsAt
      - id
      - startsAt
      - timeZone
      - title
    EventStatus:
      enum:
      - draft
      - published
      - withdrawn
      type: string
      x-spec-enum-id: eaad83ebecd35cf9
    ExistingPath:
      type: object
      description: A piece of an OpenStreetMap way between two junctions.
      properties:
        isClosed:
          type: boolean
        id:
          type: string
        name:
          type: string
          description: Empty for a path with no name.
        points:
          type: array
          items:
            $ref: '#/components/schemas/Position'
      required:
      - id
      - isClosed
      - name
      - points
    ExistingPathChangesRequest:
      type: object
      properties:
        isClosed:
          type: boolean
      required:
      - isClosed
    ExistingPathList:
      type: object
      properties:
        paths:
          type: array
          items:
            $ref: '#/components/schemas/ExistingPath'
      required:
      - paths
    Facility:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/FacilityCategory'
        name:
          type: string
          maxLength: 80
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - category
      - id
      - lat
      - lon
      - name
    FacilityCategory:
      enum:
      - soundSystem
      - stage
      - toilet
      - firstAid
      - water
      - exit
      type: string
      x-spec-enum-id: c96556522df06784
    FacilityChangesRequest:
      type: object
      properties:
        category:
          $ref: '#/components/schemas/FacilityCategory'
        name:
          type: string
          minLength: 1
          maxLength: 80
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
    FacilityList:
      type: object
      properties:
        facilities:
          type: array
          items:
            $ref: '#/components/schemas/Facility'
      required:
      - facilities
    FacilityListRequest:
      type: object
      properties:
        facilities:
          type: array
          items:
            $ref: '#/components/schemas/FacilityRequest'
      required:
      - facilities
    FacilityRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/FacilityCategory'
        name:
          type: string
          minLength: 1
          maxLength: 80
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - category
      - id
      - lat
      - lon
      - name
    FacilityWarning:
      type: object
      properties:
        facility:
          $ref: '#/components/schemas/Facility'
        reason:
          $ref: '#/components/schemas/UnreachableReason'
      required:
      - facility
      - reason
    FacilityWarningList:
      type: object
      properties:
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/FacilityWarning'
      required:
      - warnings
    Guide:
      type: object
      properties:
        slug:
          type: string
        title:
          type: string
        colour:
          $ref: '#/components/schemas/MapColour'
        introduction:
          type: string
        authorName:
          type: string
        placeCount:
          type: integer
        bbox:
          type: array
          items:
            type: number
            format: double
          nullable: true
          description: '[minLon, minLat, maxLon, maxLat] of the public places.'
          maxItems: 4
          minItems: 4
        isGuide:
          type: boolean
          description: When false, the link shows only a title and a colour.
        places:
          type: array
          items:
            $ref: '#/components/schemas/GuidePlace'
      required:
      - authorName
      - bbox
      - colour
      - introduction
      - isGuide
      - placeCount
      - places
      - slug
      - title
    GuidePage:
      type: object
      properties:
        guides:
          type: array
          items:
            $ref: '#/components/schemas/GuideSummary'
        nextPage:
          type: integer
          nullable: true
      required:
      - guides
      - nextPage
    GuidePlace:
      type: object
      properties:
        id:
          type: string
          format: uuid
        squareCode:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        name:
          type: string
        note:
          type: string
        street:
          type: string
          description: Empty when unknown.
      required:
      - id
      - lat
      - lon
      - name
      - note
      - squareCode
      - street
    GuidePublishRequest:
      type: object
      properties:
        placeIds:
          type: array
          items:
            type: string
            format: uuid
          description: The places to show, in order. All others become private.
          maxItems: 2000
        introduction:
          type: string
          maxLength: 280
        listed:
          type: boolean
      required:
      - introduction
      - listed
      - placeIds
    GuideReportRequest:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/ReportReason'
        details:
          type: string
          maxLength: 500
      required:
      - reason
    GuideSummary:
      type: object
      properties:
        slug:
          type: string
        title:
          type: string
        colour:
          $ref: '#/components/schemas/MapColour'
        introduction:
          type: string
        authorName:
          type: string
        placeCount:
          type: integer
        bbox:
          type: array
          items:
            type: number
            format: double
          nullable: true
          description: '[minLon, minLat, maxLon, maxLat] of the public places.'
          maxItems: 4
          minItems: 4
      required:
      - authorName
      - bbox
      - colour
      - introduction
      - placeCount
      - slug
      - title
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
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        token:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - id
      - token
    InviteList:
      type: object
      properties:
        invites:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
      required:
      - invites
    InvitePreview:
      type: object
      description: An expired or revoked invite has an empty `mapTitle` and a `memberCount`
        of 0.
      properties:
        status:
          $ref: '#/components/schemas/InviteStatus'
        mapTitle:
          type: string
        colour:
          $ref: '#/components/schemas/MapColour'
        inviterName:
          type: string
        memberCount:
          type: integer
        mapId:
          type: string
          format: uuid
          nullable: true
          description: Null unless joined.
      required:
      - colour
      - inviterName
      - mapId
      - mapTitle
      - memberCount
      - status
    InviteStatus:
      enum:
      - open
      - expired
      - revoked
      - full
      - joined
      type: string
      x-spec-enum-id: ffc9aaf4385fba73
    Map:
      type: object
      description: A map as one of its members sees it.
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        title:
          type: string
        colour:
          $ref: '#/components/schemas/MapColour'
        kind:
          $ref: '#/components/schemas/MapKind'
        role:
          $ref: '#/components/schemas/Role'
        sortIndex:
          type: integer
        isDefault:
          type: boolean
        shareSlug:
          type: string
          nullable: true
        introduction:
          type: string
        listed:
          type: boolean
        placeCount:
          type: integer
        memberCount:
          type: integer
        revision:
          type: string
          description: Opaque. Refetch the map's content when it differs.
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - colour
      - createdAt
      - id
      - introduction
      - isDefault
      - kind
      - listed
      - memberCount
      - ownerId
      - placeCount
      - revision
      - role
      - shareSlug
      - sortIndex
      - title
      - updatedAt
    MapChangedMessage:
      type: object
      properties:
        type:
          enum:
          - mapChanged
          type: string
          x-spec-enum-id: 1eb7d9093b05fc46
        mapId:
          type: string
          format: uuid
      required:
      - mapId
      - type
    MapColour:
      enum:
      - red
      - orange
      - amber
      - lime
      - green
      - teal
      - blue
      - violet
      - pink
      - slate
      type: string
      x-spec-enum-id: 035fe95e854fb678
    MapContent:
      type: object
      properties:
        revision:
          type: string
        places:
          type: array
          items:
            $ref: '#/components/schemas/Place'
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
      required:
      - members
      - places
      - revision
    MapCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 60
        colour:
          $ref: '#/components/schemas/MapColour'
        isDefault:
          type: boolean
        updatedAt:
          type: string
          format: date-time
      required:
      - colour
      - id
      - title
    MapDeleteRequest:
      type: object
      properties:
        knownPlaceIds:
          type: array
          items:
            type: string
            format: uuid
          description: When given, a map with any other place or member is not deleted.
    MapKind:
      enum:
      - personal
      - shared
      - publicGuide
      - event
      type: string
      x-spec-enum-id: 9c3019ebcd3e89ac
    MapList:
      type: object
      properties:
        maps:
          type: array
          items:
            $ref: '#/components/schemas/Map'
      required:
      - maps
    MapOrderRequest:
      type: object
      properties:
        mapIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - mapIds
    MapTransferRequest:
      type: object
      properties:
        mapId:
          type: string
          format: uuid
        newOwnerId:
          type: string
          format: uuid
      required:
      - mapId
      - newOwnerId
    MapUpdateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        colour:
          $ref: '#/components/schemas/MapColour'
        updatedAt:
          type: string
          format: date-time
      required:
      - updatedAt
    Member:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        joinedAt:
          type: string
          format: date-time
      required:
      - displayName
      - joinedAt
      - role
      - userId
    NewPingRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        mapId:
          type: string
          format: uuid
        squareCode:
          type: string
          minLength: 1
          pattern: ^[a-z]{2,16}\.[a-z]{2,16}\.[1-9][0-9]?\.[A-Z]{2}[0-9]{3}$
        message:
          type: string
          default: ''
          maxLength: 60
        durationMinutes:
          enum:
          - 15
          - 30
          - 60
          type: integer
          x-spec-enum-id: c84b7da44c30b9d1
        sentAt:
          type: string
          format: date-time
          description: When the user tapped Send. Clamped to the last two minutes.
      required:
      - durationMinutes
      - id
      - mapId
      - squareCode
    OperationResult:
      type: object
      properties:
        status:
          type: integer
          description: The HTTP status of the operation's own route.
        error:
          allOf:
          - $ref: '#/components/schemas/ApiError'
          nullable: true
      required:
      - error
      - status
    Pack:
      type: object
      properties:
        url:
          type: string
          format: uri
          description: Needs no token and supports Range.
        sha256:
          type: string
        sizeBytes:
          type: integer
        version:
          type: integer
      required:
      - sha256
      - sizeBytes
      - url
      - version
    PackBuild:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/BuildStatus'
        progress:
          type: number
          format: double
          maximum: 1
          minimum: 0
        failureReason:
          type: string
          description: Text for the curator. Empty unless the build failed.
      required:
      - failureReason
      - progress
      - status
    PackEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 60
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        timeZone:
          type: string
        bbox:
          type: array
          items:
            type: number
            format: double
          description: '[minLon, minLat, maxLon, maxLat]'
          maxItems: 4
          minItems: 4
        version:
          type: integer
      required:
      - bbox
      - endsAt
      - id
      - startsAt
      - timeZone
      - title
      - version
    PackManifest:
      type: object
      description: The manifest.json inside a pack.
      properties:
        formatVersion:
          type: integer
        event:
          $ref: '#/components/schemas/PackEvent'
        facilities:
          type: array
          items:
            $ref: '#/components/schemas/Facility'
        drawnPaths:
          type: array
          items:
            $ref: '#/components/schemas/DrawnPath'
        basemap:
          $ref: '#/components/schemas/Tileset'
      required:
      - basemap
      - drawnPaths
      - event
      - facilities
      - formatVersion
    Ping:
      type: object
      properties:
        id:
          type: string
          format: uuid
        mapId:
          type: string
          format: uuid
        senderId:
          type: string
          format: uuid
        senderName:
          type: string
        squareCode:
          type: string
        message:
          type: string
        sentAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        cancelled:
          type: boolean
      required:
      - cancelled
      - expiresAt
      - id
      - mapId
      - message
      - senderId
      - senderName
      - sentAt
      - squareCode
    PingList:
      type: object
      properties:
        pings:
          type: array
          items:
            $ref: '#/components/schemas/Ping'
      required:
      - pings
    PingSentMessage:
      type: object
      properties:
        type:
          enum:
          - pingSent
          type: string
          x-spec-enum-id: 2298547d5e938ef3
        ping:
          $ref: '#/components/schemas/Ping'
      required:
      - ping
      - type
    Place:
      type: object
      properties:
        id:
          type: string
          format: uuid
        squareCode:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        name:
          type: string
        note:
          type: string
        street:
          type: string
          description: Empty when unknown.
        mapId:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        visibility:
          $ref: '#/components/schemas/Visibility'
        guideIndex:
          type: integer
          nullable: true
          description: Orders a guide's public places. It can have gaps.
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - guideIndex
      - id
      - lat
      - lon
      - mapId
      - name
      - note
      - ownerId
      - squareCode
      - street
      - updatedAt
      - visibility
    PlaceBatchRequest:
      type: object
      properties:
        operations:
          type: array
          items:
            $ref: '#/components/schemas/PlaceOperationRequest'
          maxItems: 200
          minItems: 1
        sentAt:
          type: string
          format: date-time
          description: The device's clock now. If it is fast, visibility changes are
            backdated.
      required:
      - operations
    PlaceBatchResult:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperationResult'
      required:
      - results
    PlaceCreateRequest:
      type: object
      properties:
        note:
          type: string
          maxLength: 500
        street:
          type: string
          maxLength: 255
        visibility:
          $ref: '#/components/schemas/Visibility'
        id:
          type: string
          format: uuid
        mapId:
          type: string
          format: uuid
        squareCode:
          type: string
          minLength: 1
          pattern: ^[a-z]{2,16}\.[a-z]{2,16}\.[1-9][0-9]?\.[A-Z]{2}[0-9]{3}$
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        name:
          type: string
          minLength: 1
          maxLength: 80
        updatedAt:
          type: string
          format: date-time
      required:
      - id
      - lat
      - lon
      - mapId
      - name
      - squareCode
    PlaceOperationRequest:
      oneOf:
      - $ref: '#/components/schemas/CreateOperationRequest'
      - $ref: '#/components/schemas/UpdateOperationRequest'
      - $ref: '#/components/schemas/DeleteOperationRequest'
      discriminator:
        propertyName: type
        mapping:
          create: '#/components/schemas/CreateOperationRequest'
          update: '#/components/schemas/UpdateOperationRequest'
          delete: '#/components/schemas/DeleteOperationRequest'
    PlaceUpdateRequest:
      type: object
      properties:
        note:
          type: string
          maxLength: 500
        street:
          type: string
          maxLength: 255
        visibility:
          $ref: '#/components/schemas/Visibility'
        mapId:
          type: string
          format: uuid
          description: Moves the place, which makes it private.
        squareCode:
          type: string
          minLength: 1
          pattern: ^[a-z]{2,16}\.[a-z]{2,16}\.[1-9][0-9]?\.[A-Z]{2}[0-9]{3}$
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        name:
          type: string
          minLength: 1
          maxLength: 80
        visibilityMapId:
          type: string
          format: uuid
          description: The map that `crew` or `public` was chosen for. In any other
            it is ignored.
        updatedAt:
          type: string
          format: date-time
      required:
      - updatedAt
    Position:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lon
    PositionRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lon
    ReadyMessage:
      type: object
      description: The socket is authenticated. The client pulls to catch up on earlier
        changes.
      properties:
        type:
          enum:
          - ready
          type: string
          x-spec-enum-id: d28c4d24a671a61e
      required:
      - type
    ReportReason:
      enum:
      - spam
      - offensive
      - privacy
      - other
      type: string
      x-spec-enum-id: e9eb195782f1c918
    ReverseResult:
      type: object
      properties:
        street:
          type: string
          nullable: true
        postcode:
          type: string
          nullable: true
        placeName:
          type: string
          nullable: true
      required:
      - placeName
      - postcode
      - street
    Role:
      enum:
      - owner
      - member
      type: string
      x-spec-enum-id: 20a2069c5311be75
    SearchResult:
      type: object
      properties:
        id:
          type: string
        kind:
          $ref: '#/components/schemas/SearchResultKind'
        name:
          type: string
        category:
          type: string
          description: An OpenStreetMap value such as `cafe`, or empty.
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        context:
          type: string
      required:
      - category
      - context
      - id
      - kind
      - lat
      - lon
      - name
    SearchResultKind:
      enum:
      - street
      - place
      - address
      - postcode
      type: string
      x-spec-enum-id: 60a593f4e9b90775
    SearchResultList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
      required:
      - results
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/Account'
      required:
      - token
      - user
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SignInCodeSent:
      type: object
      properties:
        resendAfterSeconds:
          type: integer
      required:
      - resendAfterSeconds
    SocialProvider:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        kind:
          enum:
          - oidc
          - apple
          type: string
          x-spec-enum-id: 519f01c9305afe29
        issuer:
          type: string
        clientId:
          type: string
      required:
      - clientId
      - id
      - issuer
      - kind
      - name
    SocialProviderList:
      type: object
      properties:
        providers:
          type: array
          items:
            $ref: '#/components/schemas/SocialProvider'
      required:
      - providers
    SocialSignInRequest:
      type: object
      properties:
        providerId:
          type: string
          minLength: 1
          maxLength: 200
        idToken:
          type: string
          minLength: 1
          maxLength: 16384
        nonce:
          type: string
          minLength: 1
          maxLength: 512
      required:
      - idToken
      - nonce
      - providerId
    SocketMessage:
      oneOf:
      - $ref: '#/components/schemas/ReadyMessage'
      - $ref: '#/components/schemas/MapChangedMessage'
      - $ref: '#/components/schemas/PingSentMessage'
      discriminator:
        propertyName: type
        mapping:
          ready: '#/components/schemas/ReadyMessage'
          mapChanged: '#/components/schemas/MapChangedMessage'
          pingSent: '#/components/schemas/PingSentMessage'
    Tileset:
      type: object
      properties:
        minZoom:
          type: integer
        maxZoom:
          type: integer
        attribution:
          type: array
          items:
            $ref: '#/components/schemas/Attribution'
      required:
      - attribution
      - maxZoom
      - minZoom
    UnreachableReason:
      enum:
      - outsideArea
      - noPathNearby
      - disconnected
      type: string
      x-spec-enum-id: 6ebc7d893427b85e
    UpdateOperationRequest:
      type: object
      properties:
        type:
          enum:
          - update
          type: string
          x-spec-enum-id: b7bea426946e406b
        id:
          type: string
          format: uuid
        changes:
          $ref: '#/components/schemas/PlaceUpdateRequest'
      required:
      - changes
      - id
      - type
    Visibility:
      enum:
      - private
      - crew
      - public
      type: string
      x-spec-enum-id: c8d7abb56400a710
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
