openapi: 3.1.0
info:
  title: Steadyleaf API
  version: '1'
paths:
  /activities:
    get:
      operationId: listActivities
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      tags:
      - activities
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedActivityList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createActivity
      tags:
      - activities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActivityRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Activity'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /activities/{id}:
    get:
      operationId: getActivity
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - activities
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Activity'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: updateActivity
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - activities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActivityRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Activity'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteActivity
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - activities
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/request-code:
    post:
      operationId: requestCode
      description: Mail a sign-in code. The response is the same whether or not an
        account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/sign-out:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/verify:
    post:
      operationId: verifyCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /custom-foods:
    get:
      operationId: listCustomFoods
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - custom-foods
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCustomFoodList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createCustomFood
      tags:
      - custom-foods
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomFoodRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomFood'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /custom-foods/{id}:
    get:
      operationId: getCustomFood
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - custom-foods
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomFood'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: updateCustomFood
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - custom-foods
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomFoodRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomFood'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteCustomFood
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - custom-foods
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /dose-logs:
    get:
      operationId: listDoseLogs
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      tags:
      - dose-logs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDoseLogList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createDoseLog
      tags:
      - dose-logs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DoseLogRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoseLog'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /dose-logs/{id}:
    get:
      operationId: getDoseLog
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - dose-logs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoseLog'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: updateDoseLog
      parameters:
      - in: header
        name: If-Match
        schema:
          type: string
        description: The version being changed. If another is stored, the response
          is 409.
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - dose-logs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DoseLogRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoseLog'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteDoseLog
      parameters:
      - in: header
        name: If-Match
        schema:
          type: string
        description: The version being changed. If another is stored, the response
          is 409.
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - dose-logs
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /drug-names:
    get:
      operationId: listDrugNames
      tags:
      - drug-names
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DrugNameList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /favourite-foods:
    get:
      operationId: listFavouriteFoods
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - favourite-foods
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFavouriteFoodList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createFavouriteFood
      tags:
      - favourite-foods
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FavouriteFoodRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FavouriteFood'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /favourite-foods/{id}:
    get:
      operationId: getFavouriteFood
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - favourite-foods
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FavouriteFood'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: updateFavouriteFood
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - favourite-foods
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FavouriteFoodRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FavouriteFood'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteFavouriteFood
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - favourite-foods
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /food-logs:
    get:
      operationId: listFoodLogs
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      tags:
      - food-logs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFoodLogList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createFoodLog
      tags:
      - food-logs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FoodLogRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FoodLog'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /food-logs/{id}:
    get:
      operationId: getFoodLog
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - food-logs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FoodLog'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: updateFoodLog
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - food-logs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FoodLogRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FoodLog'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteFoodLog
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - food-logs
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /foods:
    get:
      operationId: listFoods
      description: Return the region's foods and the common foods of the others. Supports
        If-None-Match.
      parameters:
      - in: query
        name: region
        schema:
          enum:
          - us
          - intl
          - south_asia
          - singapore
          type: string
          minLength: 1
        required: true
      tags:
      - foods
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FoodCatalog'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /glucose:
    get:
      operationId: listGlucose
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      tags:
      - glucose
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedGlucoseReadingList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createGlucoseReading
      tags:
      - glucose
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GlucoseReadingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GlucoseReading'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /glucose/{id}:
    get:
      operationId: getGlucoseReading
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - glucose
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GlucoseReading'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: updateGlucoseReading
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - glucose
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GlucoseReadingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GlucoseReading'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteGlucoseReading
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - glucose
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /guides:
    get:
      operationId: listGuides
      tags:
      - guides
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuideCatalog'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /lessons:
    get:
      operationId: listLessons
      description: All lessons, locked ones too, so that one can unlock while the
        phone is offline.
      tags:
      - lessons
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LessonCatalog'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /lessons/{week}/video:
    get:
      operationId: getVideoLink
      description: 'A signed path to an unlocked lesson''s video: a player cannot
        send a bearer token.'
      parameters:
      - in: path
        name: week
        schema:
          type: integer
        required: true
      tags:
      - lessons
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VideoLink'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me:
    get:
      operationId: getProfile
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteAccount
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/devices:
    get:
      operationId: listDevices
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeviceList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me/devices/{id}:
    delete:
      operationId: deleteDevice
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /meal-plan:
    get:
      operationId: listMealPlan
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      tags:
      - meal-plan
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMealPlanEntryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createMealPlanEntry
      tags:
      - meal-plan
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MealPlanEntryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MealPlanEntry'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /meal-plan/{id}:
    get:
      operationId: getMealPlanEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - meal-plan
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MealPlanEntry'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: updateMealPlanEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - meal-plan
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MealPlanEntryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MealPlanEntry'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteMealPlanEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - meal-plan
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /medications:
    get:
      operationId: listMedications
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - medications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMedicationList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createMedication
      tags:
      - medications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MedicationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medication'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /medications/{id}:
    get:
      operationId: getMedication
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - medications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medication'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: updateMedication
      parameters:
      - in: header
        name: If-Match
        schema:
          type: string
        description: The version being changed. If another is stored, the response
          is 409.
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - medications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MedicationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medication'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteMedication
      parameters:
      - in: header
        name: If-Match
        schema:
          type: string
        description: The version being changed. If another is stored, the response
          is 409.
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - medications
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /members:
    get:
      operationId: listMembers
      description: Return the coach's members, with the oldest unanswered message
        first.
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /members/{id}:
    get:
      operationId: getMember
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /members/{id}/changes:
    get:
      operationId: pullMemberChanges
      description: Return what GET /sync returns to the member.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
          maxLength: 64
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /members/{id}/notes:
    get:
      operationId: listNotes
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCoachNoteList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /members/{id}/notes/{note}:
    put:
      operationId: saveNote
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: note
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CoachNoteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CoachNote'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteNote
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: note
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /members/{id}/records:
    get:
      operationId: getMemberRecords
      description: Return what GET /sync/recent returns to the member.
      parameters:
      - in: query
        name: days
        schema:
          type: integer
          maximum: 120
          minimum: 1
          default: 35
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecentRecords'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /members/{id}/resolution:
    put:
      operationId: resolveMessages
      description: Mark the member's messages up to sequence as needing no reply.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResolutionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Resolution'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /members/{id}/targets:
    patch:
      operationId: setMemberTargets
      description: Set the given targets. A null coachGoalWeightKg restores the programme's
        goal.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTargetsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /messages:
    get:
      operationId: listMessages
      description: Return a page of the member's own thread.
      parameters:
      - in: query
        name: before
        schema:
          type: integer
          maximum: 2147483647
          minimum: 1
        description: Return the newest messages before this sequence.
      - in: query
        name: since
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
        description: Return the messages after this sequence.
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: sendMessage
      description: Do what the socket event message:send does.
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /messages/recover:
    post:
      operationId: recoverMessages
      description: Put back the signed messages that the member's thread lost in a
        database restore.
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecoveryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecoveryResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /off-scale-readings:
    get:
      operationId: listOffScaleReadings
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      tags:
      - off-scale-readings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOffScaleReadingList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createOffScaleReading
      tags:
      - off-scale-readings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OffScaleReadingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OffScaleReading'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /off-scale-readings/{id}:
    get:
      operationId: getOffScaleReading
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - off-scale-readings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OffScaleReading'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: updateOffScaleReading
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - off-scale-readings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OffScaleReadingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OffScaleReading'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteOffScaleReading
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - off-scale-readings
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /progress:
    get:
      operationId: listProgress
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - progress
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLessonProgressList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createLessonProgress
      tags:
      - progress
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LessonProgressRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LessonProgress'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /progress/{id}:
    get:
      operationId: getLessonProgress
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - progress
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LessonProgress'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: updateLessonProgress
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - progress
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LessonProgressRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LessonProgress'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteLessonProgress
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - progress
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /recipes:
    get:
      operationId: listRecipes
      description: List the recipes of every region, so that a plan survives a change
        of region.
      tags:
      - recipes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecipeCollection'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /reports:
    get:
      operationId: listReports
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReportList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createReport
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /reports/{id}:
    get:
      operationId: getReport
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: updateReport
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteReport
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /saved-replies:
    get:
      operationId: listSavedReplies
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - saved-replies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSavedReplyList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /saved-replies/{id}:
    put:
      operationId: saveReply
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-replies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SavedReplyRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedReply'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteSavedReply
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-replies
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /subscription:
    get:
      operationId: getSubscription
      description: Return the member's tier and coach, and whether a coach has room
        for a new member.
      tags:
      - subscription
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Subscription'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: redeemReceipt
      description: Verify a store receipt, set the tier and assign the least-loaded
        coach with room.
      tags:
      - subscription
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Subscription'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync:
    get:
      operationId: pullChanges
      description: Return the records and tombstones written after the cursor, one
        page at a time.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
          maxLength: 64
      tags:
      - sync
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: pushOperations
      description: Apply up to 500 operations in order, and return one result for
        each.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync/recent:
    get:
      operationId: getRecentRecords
      description: Return what a new phone needs for Today, ahead of the full history.
      parameters:
      - in: query
        name: days
        schema:
          type: integer
          maximum: 120
          minimum: 1
          default: 35
      tags:
      - sync
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecentRecords'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /threads/{id}/messages:
    get:
      operationId: listThreadMessages
      description: Return a page of messages, oldest first. A thread's id is its member's
        id.
      parameters:
      - in: query
        name: before
        schema:
          type: integer
          maximum: 2147483647
          minimum: 1
        description: Return the newest messages before this sequence.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
        description: Return the messages after this sequence.
      tags:
      - threads
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tips:
    get:
      operationId: listTips
      tags:
      - tips
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TipCatalog'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /uploads:
    post:
      operationId: createUpload
      description: Store a photo without its metadata. Its url goes into a message
        as imageUrl.
      tags:
      - uploads
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /uploads/{id}:
    get:
      operationId: getUpload
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - full
          - thumbnail
          type: string
          default: full
          minLength: 1
      tags:
      - uploads
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /vitals:
    get:
      operationId: listVitals
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      tags:
      - vitals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVitalReadingList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createVitalReading
      tags:
      - vitals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VitalReadingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VitalReading'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /vitals/{id}:
    get:
      operationId: getVitalReading
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - vitals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VitalReading'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: updateVitalReading
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - vitals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VitalReadingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VitalReading'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteVitalReading
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        required: true
      tags:
      - vitals
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    Activity:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        version:
          type: string
          readOnly: true
        revision:
          type: integer
          readOnly: true
        modifiedAt:
          type: string
          format: date-time
          readOnly: true
        partitions:
          type: array
          items:
            type: string
          readOnly: true
        localDate:
          type: string
          format: date
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
        kind:
          $ref: '#/components/schemas/ActivityKind'
        minutes:
          type: integer
          maximum: 600
          minimum: 1
        performedAt:
          type: string
          format: date-time
      required:
      - id
      - kind
      - localDate
      - minutes
      - modifiedAt
      - partitions
      - performedAt
      - revision
      - utcOffsetMinutes
      - version
    ActivityKind:
      enum:
      - walk
      - cycle
      - swim
      - run
      - yoga
      - tai_chi
      - dance
      - strength
      - gardening
      - sport
      - other
      type: string
    ActivityRequest:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        localDate:
          type: string
          format: date
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
        kind:
          $ref: '#/components/schemas/ActivityKind'
        minutes:
          type: integer
          maximum: 600
          minimum: 1
        performedAt:
          type: string
          format: date-time
      required:
      - kind
      - minutes
      - performedAt
    Aisle:
      enum:
      - produce
      - fruit
      - bakery
      - meat
      - fish
      - dairy
      - chilled
      - grains
      - pulses
      - nuts
      - pantry
      - spices
      type: string
    ApiError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: string
      required:
      - code
      - message
    AssignedCoach:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        credentials:
          type: string
      required:
      - credentials
      - id
      - name
    AudienceTag:
      enum:
      - prediabetes
      - type2
      - insulin_start
      - us
      - intl
      - south_asia
      - singapore
      - weight_loss
      - keep_steady
      - meter
      - no_meter
      - low_risk
      - sglt2
      - pregnant
      type: string
    Blank:
      enum:
      - ''
    ChangePage:
      type: object
      properties:
        epoch:
          type: string
        cursor:
          type: string
        hasMore:
          type: boolean
        records:
          $ref: '#/components/schemas/RecordSet'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
      required:
      - cursor
      - epoch
      - hasMore
      - records
      - tombstones
    CoachNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        text:
          type: string
          maxLength: 2000
      required:
      - createdAt
      - id
      - text
    CoachNoteRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - text
    Collection:
      enum:
      - glucose
      - offScaleReadings
      - medications
      - doseLogs
      - vitals
      - activities
      - foodLogs
      - customFoods
      - favouriteFoods
      - mealPlan
      - progress
      - reports
      type: string
    Condition:
      enum:
      - prediabetes
      - type2
      - insulin_start
      type: string
    ConditionPassages:
      type: object
      properties:
        prediabetes:
          type: array
          items:
            type: string
        type2:
          type: array
          items:
            type: string
        insulin_start:
          type: array
          items:
            type: string
      required:
      - insulin_start
      - prediabetes
      - type2
    ContentBar:
      type: object
      description: 'Refuses unknown keys: a misspelt "audience" would show a passage
        to every member.'
      properties:
        caption:
          type: string
        value:
          type: integer
          minimum: 1
      required:
      - caption
      - value
    ContentBlock:
      type: object
      description: One paragraph, list, notice or illustration. A plain string is
        a paragraph.
      properties:
        audience:
          type: array
          items:
            $ref: '#/components/schemas/AudienceTag'
        text:
          type: string
        bullets:
          type: array
          items:
            type: string
        steps:
          type: array
          items:
            type: string
        warning:
          type: string
        emergency:
          type: string
        figures:
          type: array
          items:
            $ref: '#/components/schemas/ContentFigure'
        swaps:
          type: array
          items:
            $ref: '#/components/schemas/ContentSwap'
        bars:
          type: array
          items:
            $ref: '#/components/schemas/ContentBar'
        unit:
          type: string
        diagram:
          $ref: '#/components/schemas/DiagramName'
        legend:
          type: array
          items:
            type: string
    ContentFigure:
      type: object
      description: 'Refuses unknown keys: a misspelt "audience" would show a passage
        to every member.'
      properties:
        value:
          type: string
        caption:
          type: string
      required:
      - caption
      - value
    ContentLink:
      enum:
      - today
      - vitals
      - food-diary
      - recipes
      - medications
      - reports
      - summary
      - log-glucose
      - log-food
      - log-activity
      - guide-lows
      - guide-sick-days
      - guide-starting-insulin
      - guide-travel
      - guide-fasting
      - guide-your-day
      - guide-steps-and-activity
      - guide-doctor-report
      type: string
    ContentSection:
      type: object
      description: 'Refuses unknown keys: a misspelt "audience" would show a passage
        to every member.'
      properties:
        heading:
          type: string
        icon:
          type: string
          description: An Ionicons glyph name.
        audience:
          type: array
          items:
            $ref: '#/components/schemas/AudienceTag'
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/ContentBlock'
      required:
      - audience
      - blocks
      - heading
      - icon
    ContentSwap:
      type: object
      description: 'Refuses unknown keys: a misspelt "audience" would show a passage
        to every member.'
      properties:
        before:
          type: string
        after:
          type: string
      required:
      - after
      - before
    CustomFood:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        version:
          type: string
          readOnly: true
        revision:
          type: integer
          readOnly: true
        modifiedAt:
          type: string
          format: date-time
          readOnly: true
        partitions:
          type: array
          items:
            type: string
          readOnly: true
        name:
          type: string
          maxLength: 200
        servingLabel:
          type: string
          maxLength: 120
        servingG:
          type: number
          format: double
          maximum: 5000
          minimum: 0.1
        kcal:
          type:
          - number
          - 'null'
          format: double
          maximum: 10000
          minimum: 0
        carbsG:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        proteinG:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000
          minimum: 0
        fatG:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000
          minimum: 0
        fiberG:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000
          minimum: 0
      required:
      - carbsG
      - fatG
      - fiberG
      - id
      - kcal
      - modifiedAt
      - name
      - partitions
      - proteinG
      - revision
      - servingG
      - servingLabel
      - version
    CustomFoodRequest:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        name:
          type: string
          minLength: 1
          maxLength: 200
        servingLabel:
          type: string
          minLength: 1
          maxLength: 120
        servingG:
          type: number
          format: double
          maximum: 5000
          minimum: 0.1
        kcal:
          type:
          - number
          - 'null'
          format: double
          maximum: 10000
          minimum: 0
        carbsG:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        proteinG:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000
          minimum: 0
        fatG:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000
          minimum: 0
        fiberG:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000
          minimum: 0
      required:
      - carbsG
      - name
      - servingG
      - servingLabel
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        deviceName:
          type: string
          maxLength: 100
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
        isCurrent:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - deviceName
      - id
      - isCurrent
      - lastUsedAt
    DiagramName:
      enum:
      - breath-wave
      - chain
      - circle
      - effort-dial
      - fork
      - habit-loop
      - habit-rise
      - injection-sites
      - noisy-trend
      - plate
      - slip-path
      - staircase
      - two-curves
      type: string
    Diet:
      enum:
      - none
      - vegetarian
      - vegan
      - halal
      type: string
    DoseLog:
      type: object
      description: Without medicationName, kind and doseUnit, the stored medication
        supplies them.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        version:
          type: string
          readOnly: true
        revision:
          type: integer
          readOnly: true
        modifiedAt:
          type: string
          format: date-time
          readOnly: true
        partitions:
          type: array
          items:
            type: string
          readOnly: true
        localDate:
          type: string
          format: date
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
        medicationId:
          type: string
          maxLength: 128
        medicationName:
          type: string
          maxLength: 100
        kind:
          $ref: '#/components/schemas/MedicationKind'
        doseUnit:
          $ref: '#/components/schemas/DoseUnit'
        scheduledAt:
          type: string
          format: date-time
        scheduleTime:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        status:
          $ref: '#/components/schemas/DoseLogStatus'
        takenAt:
          type:
          - string
          - 'null'
          format: date-time
        amount:
          type:
          - number
          - 'null'
          format: double
        injectionSite:
          oneOf:
          - $ref: '#/components/schemas/InjectionSite'
          - $ref: '#/components/schemas/Blank'
      required:
      - amount
      - doseUnit
      - id
      - injectionSite
      - kind
      - localDate
      - medicationId
      - medicationName
      - modifiedAt
      - partitions
      - revision
      - scheduleTime
      - scheduledAt
      - status
      - takenAt
      - utcOffsetMinutes
      - version
    DoseLogRequest:
      type: object
      description: Without medicationName, kind and doseUnit, the stored medication
        supplies them.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        localDate:
          type: string
          format: date
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
        medicationId:
          type: string
          minLength: 1
          maxLength: 128
        medicationName:
          type: string
          minLength: 1
          maxLength: 100
        kind:
          $ref: '#/components/schemas/MedicationKind'
        doseUnit:
          $ref: '#/components/schemas/DoseUnit'
        scheduledAt:
          type: string
          format: date-time
        scheduleTime:
          type:
          - string
          - 'null'
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        status:
          $ref: '#/components/schemas/DoseLogStatus'
        takenAt:
          type:
          - string
          - 'null'
          format: date-time
        amount:
          type:
          - number
          - 'null'
          format: double
        injectionSite:
          oneOf:
          - $ref: '#/components/schemas/InjectionSite'
          - $ref: '#/components/schemas/Blank'
      required:
      - medicationId
      - scheduledAt
      - status
    DoseLogStatus:
      enum:
      - due
      - taken
      - skipped
      - missed
      type: string
    DoseUnit:
      enum:
      - mg
      - units
      - tablet
      type: string
    DrugClass:
      enum:
      - biguanide
      - sulfonylurea
      - meglitinide
      - alpha_glucosidase_inhibitor
      - sglt2_inhibitor
      - dpp4_inhibitor
      - glp1_agonist
      - thiazolidinedione
      - insulin
      - other_diabetes
      - glucagon
      - ace_inhibitor
      - arb
      - beta_blocker
      - calcium_channel_blocker
      - diuretic
      - other_blood_pressure
      - statin
      - other_lipid
      - antiplatelet
      - corticosteroid
      - other
      type: string
    DrugName:
      type: object
      properties:
        name:
          type: string
        ingredients:
          type: array
          items:
            type: string
        drugClasses:
          type: array
          items:
            $ref: '#/components/schemas/DrugClass'
        kind:
          $ref: '#/components/schemas/MedicationKind'
        isWeekly:
          type: boolean
      required:
      - drugClasses
      - ingredients
      - isWeekly
      - kind
      - name
    DrugNameList:
      type: object
      properties:
        drugs:
          type: array
          items:
            $ref: '#/components/schemas/DrugName'
      required:
      - drugs
    Enrolment:
      type: object
      properties:
        startDate:
          type: string
          format: date
        currentWeek:
          type: integer
          readOnly: true
      required:
      - currentWeek
      - startDate
    EnrolmentRequest:
      type: object
      properties:
        startDate:
          type: string
          format: date
      required:
      - startDate
    FavouriteFood:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        version:
          type: string
          readOnly: true
        revision:
          type: integer
          readOnly: true
        modifiedAt:
          type: string
          format: date-time
          readOnly: true
        partitions:
          type: array
          items:
            type: string
          readOnly: true
        foodId:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
      required:
      - foodId
      - id
      - modifiedAt
      - partitions
      - revision
      - version
    FavouriteFoodRequest:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        foodId:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
      required:
      - foodId
    Food:
      type: object
      description: Nutrients are for one default serving. Optional properties are
        omitted if false or empty.
      properties:
        id:
          type: string
        name:
          type: string
        region:
          $ref: '#/components/schemas/Region'
        servingLabel:
          type: string
        servingG:
          type: number
          format: double
        kcal:
          type: number
          format: double
        carbsG:
          type: number
          format: double
          description: Total carbohydrate, including fibre.
        proteinG:
          type: number
          format: double
        fatG:
          type: number
          format: double
        fiberG:
          type:
          - number
          - 'null'
          format: double
        everydayRank:
          type: integer
          description: '0: staple of every region. 1: everyday in its region. 2: common.
            3: other.'
        isEstimate:
          type: boolean
        aliases:
          type: array
          items:
            type: string
        portions:
          type: array
          items:
            $ref: '#/components/schemas/Portion'
        swapIds:
          type: array
          items:
            type: string
          description: Foods in this response that have fewer carbs per default serving.
        diets:
          type: array
          items:
            $ref: '#/components/schemas/Diet'
        source:
          type: string
      required:
      - carbsG
      - everydayRank
      - fatG
      - fiberG
      - id
      - kcal
      - name
      - proteinG
      - region
      - servingG
      - servingLabel
      - source
    FoodCatalog:
      type: object
      properties:
        foods:
          type: array
          items:
            $ref: '#/components/schemas/Food'
      required:
      - foods
    FoodLog:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        version:
          type: string
          readOnly: true
        revision:
          type: integer
          readOnly: true
        modifiedAt:
          type: string
          format: date-time
          readOnly: true
        partitions:
          type: array
          items:
            type: string
          readOnly: true
        localDate:
          type: string
          format: date
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
        foodId:
          type: string
          maxLength: 128
        name:
          type: string
          maxLength: 200
        servings:
          type: number
          format: double
          maximum: 100
          minimum: 0.01
        servingLabel:
          type: string
          maxLength: 120
        servingG:
          type:
          - number
          - 'null'
          format: double
          maximum: 5000
          minimum: 0.1
        kcal:
          type:
          - number
          - 'null'
          format: double
          maximum: 10000
          minimum: 0
        carbsG:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        proteinG:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000
          minimum: 0
        fatG:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000
          minimum: 0
        fiberG:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000
          minimum: 0
        isEstimate:
          type: boolean
        isLowTreatment:
          type: boolean
        meal:
          $ref: '#/components/schemas/Meal'
        loggedAt:
          type: string
          format: date-time
      required:
      - carbsG
      - fatG
      - fiberG
      - foodId
      - id
      - isEstimate
      - isLowTreatment
      - kcal
      - localDate
      - loggedAt
      - meal
      - modifiedAt
      - name
      - partitions
      - proteinG
      - revision
      - servingG
      - servingLabel
      - servings
      - utcOffsetMinutes
      - version
    FoodLogRequest:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        localDate:
          type: string
          format: date
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
        foodId:
          type: string
          maxLength: 128
        name:
          type: string
          minLength: 1
          maxLength: 200
        servings:
          type: number
          format: double
          maximum: 100
          minimum: 0.01
        servingLabel:
          type: string
          maxLength: 120
        servingG:
          type:
          - number
          - 'null'
          format: double
          maximum: 5000
          minimum: 0.1
        kcal:
          type:
          - number
          - 'null'
          format: double
          maximum: 10000
          minimum: 0
        carbsG:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        proteinG:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000
          minimum: 0
        fatG:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000
          minimum: 0
        fiberG:
          type:
          - number
          - 'null'
          format: double
          maximum: 1000
          minimum: 0
        isEstimate:
          type: boolean
        isLowTreatment:
          type: boolean
        meal:
          $ref: '#/components/schemas/Meal'
        loggedAt:
          type: string
          format: date-time
      required:
      - carbsG
      - loggedAt
      - meal
      - name
      - servings
    GlucoseContext:
      enum:
      - fasting
      - before_meal
      - after_meal
      - bedtime
      - random
      type: string
    GlucoseFeedback:
      enum:
      - severe_low
      - low
      - in_range
      - high
      - very_high
      type: string
    GlucoseReading:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        version:
          type: string
          readOnly: true
        revision:
          type: integer
          readOnly: true
        modifiedAt:
          type: string
          format: date-time
          readOnly: true
        partitions:
          type: array
          items:
            type: string
          readOnly: true
        localDate:
          type: string
          format: date
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
        valueMgdl:
          type: integer
          maximum: 600
          minimum: 20
        context:
          $ref: '#/components/schemas/GlucoseContext'
        takenAt:
          type: string
          format: date-time
        note:
          type: string
          maxLength: 500
        lowCause:
          oneOf:
          - $ref: '#/components/schemas/LowCause'
          - $ref: '#/components/schemas/Blank'
        feedback:
          allOf:
          - $ref: '#/components/schemas/GlucoseFeedback'
          readOnly: true
      required:
      - context
      - feedback
      - id
      - localDate
      - lowCause
      - modifiedAt
      - note
      - partitions
      - revision
      - takenAt
      - utcOffsetMinutes
      - valueMgdl
      - version
    GlucoseReadingRequest:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        localDate:
          type: string
          format: date
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
        valueMgdl:
          type: integer
          maximum: 600
          minimum: 20
        context:
          $ref: '#/components/schemas/GlucoseContext'
        takenAt:
          type: string
          format: date-time
        note:
          type: string
          maxLength: 500
        lowCause:
          oneOf:
          - $ref: '#/components/schemas/LowCause'
          - $ref: '#/components/schemas/Blank'
      required:
      - context
      - takenAt
      - valueMgdl
    GlucoseUnit:
      enum:
      - mgdl
      - mmol
      type: string
    Guide:
      type: object
      description: 'Refuses unknown keys: a misspelt "audience" would show a passage
        to every member.'
      properties:
        slug:
          type: string
          pattern: ^[-a-zA-Z0-9_]+$
        kind:
          $ref: '#/components/schemas/GuideKind'
        title:
          type: string
        summary:
          type: string
        icon:
          type: string
          description: An Ionicons glyph name.
        sections:
          type: array
          items:
            $ref: '#/components/schemas/ContentSection'
        action:
          $ref: '#/components/schemas/GuideAction'
        sources:
          type: array
          items:
            type: string
      required:
      - action
      - icon
      - kind
      - sections
      - slug
      - sources
      - summary
      - title
    GuideAction:
      type: object
      description: 'Refuses unknown keys: a misspelt "audience" would show a passage
        to every member.'
      properties:
        button:
          type: string
        link:
          $ref: '#/components/schemas/ContentLink'
      required:
      - button
      - link
    GuideCatalog:
      type: object
      properties:
        guides:
          type: array
          items:
            $ref: '#/components/schemas/Guide'
      required:
      - guides
    GuideKind:
      enum:
      - health
      - tutorial
      type: string
    Hba1cUnit:
      enum:
      - percent
      - mmolmol
      type: string
    Health:
      type: object
      properties:
        database:
          type: boolean
        redis:
          type: boolean
      required:
      - database
      - redis
    HeightUnit:
      enum:
      - cm
      - ftin
      type: string
    HouseholdMeasure:
      type: object
      properties:
        unit:
          $ref: '#/components/schemas/MeasureUnit'
        grams:
          type: number
          format: double
          description: Weight of one unit.
      required:
      - grams
      - unit
    InjectionSite:
      enum:
      - abdomen_left
      - abdomen_right
      - thigh_left
      - thigh_right
      - arm_left
      - arm_right
      - buttock_left
      - buttock_right
      type: string
    Lesson:
      type: object
      description: 'Refuses unknown keys: a misspelt "audience" would show a passage
        to every member.'
      properties:
        id:
          type: string
        week:
          type: integer
        title:
          type: string
        summary:
          type: string
        videoId:
          type:
          - string
          - 'null'
        sections:
          type: array
          items:
            $ref: '#/components/schemas/ContentSection'
        examples:
          $ref: '#/components/schemas/RegionExamples'
        conditions:
          $ref: '#/components/schemas/ConditionPassages'
        action:
          $ref: '#/components/schemas/LessonAction'
        sources:
          type: array
          items:
            type: string
        quiz:
          type: array
          items:
            $ref: '#/components/schemas/QuizQuestion'
          maxItems: 5
          minItems: 3
      required:
      - action
      - conditions
      - examples
      - id
      - quiz
      - sections
      - sources
      - summary
      - title
      - videoId
      - week
    LessonAction:
      type: object
      description: 'Refuses unknown keys: a misspelt "audience" would show a passage
        to every member.'
      properties:
        button:
          type: string
        link:
          $ref: '#/components/schemas/ContentLink'
        text:
          type: string
      required:
      - button
      - link
      - text
    LessonCatalog:
      type: object
      properties:
        lessons:
          type: array
          items:
            $ref: '#/components/schemas/Lesson'
      required:
      - lessons
    LessonProgress:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        version:
          type: string
          readOnly: true
        revision:
          type: integer
          readOnly: true
        modifiedAt:
          type: string
          format: date-time
          readOnly: true
        partitions:
          type: array
          items:
            type: string
          readOnly: true
        week:
          type: integer
          maximum: 16
          minimum: 1
        quizScore:
          type: integer
          maximum: 5
          minimum: 0
        questionCount:
          type: integer
          maximum: 5
          minimum: 3
        status:
          allOf:
          - $ref: '#/components/schemas/LessonStatus'
          readOnly: true
        completedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - completedAt
      - id
      - modifiedAt
      - partitions
      - questionCount
      - quizScore
      - revision
      - status
      - version
      - week
    LessonProgressRequest:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        week:
          type: integer
          maximum: 16
          minimum: 1
        quizScore:
          type: integer
          maximum: 5
          minimum: 0
        questionCount:
          type: integer
          maximum: 5
          minimum: 3
        completedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - questionCount
      - quizScore
      - week
    LessonStatus:
      enum:
      - unlocked
      - completed
      type: string
    LoginCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    LowCause:
      enum:
      - late_meal
      - activity
      - medicine
      - alcohol
      - illness
      - unsure
      type: string
    MaternityStatus:
      enum:
      - none
      - pregnant
      - breastfeeding
      type: string
    Meal:
      enum:
      - breakfast
      - lunch
      - dinner
      - snack
      type: string
    MealPlanEntry:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        version:
          type: string
          readOnly: true
        revision:
          type: integer
          readOnly: true
        modifiedAt:
          type: string
          format: date-time
          readOnly: true
        partitions:
          type: array
          items:
            type: string
          readOnly: true
        localDate:
          type: string
          format: date
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
        date:
          type: string
          format: date
        meal:
          $ref: '#/components/schemas/Meal'
        recipeId:
          type: string
          maxLength: 80
          pattern: ^[-a-zA-Z0-9_]+$
        servings:
          type: number
          format: double
          maximum: 10
          minimum: 0.25
      required:
      - date
      - id
      - localDate
      - meal
      - modifiedAt
      - partitions
      - recipeId
      - revision
      - servings
      - utcOffsetMinutes
      - version
    MealPlanEntryRequest:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        localDate:
          type: string
          format: date
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
        date:
          type: string
          format: date
        meal:
          $ref: '#/components/schemas/Meal'
        recipeId:
          type: string
          minLength: 1
          maxLength: 80
          pattern: ^[-a-zA-Z0-9_]+$
        servings:
          type: number
          format: double
          maximum: 10
          minimum: 0.25
      required:
      - date
      - meal
      - recipeId
    MeasureUnit:
      enum:
      - piece
      - slice
      - clove
      - tsp
      - tbsp
      - cup
      type: string
    Medication:
      type: object
      description: A request without startDate leaves the schedule history to the
        server.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        version:
          type: string
          readOnly: true
        revision:
          type: integer
          readOnly: true
        modifiedAt:
          type: string
          format: date-time
          readOnly: true
        partitions:
          type: array
          items:
            type: string
          readOnly: true
        name:
          type: string
          maxLength: 100
        ndc:
          type: string
          maxLength: 20
        kind:
          $ref: '#/components/schemas/MedicationKind'
        drugClasses:
          type: array
          items:
            $ref: '#/components/schemas/DrugClass'
          maxItems: 22
        doseAmount:
          type: number
          format: double
        doseUnit:
          $ref: '#/components/schemas/DoseUnit'
        times:
          type: array
          items:
            type: string
            pattern: ^([01]\d|2[0-3]):[0-5]\d$
          maxItems: 8
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
        timeZone:
          type: string
          maxLength: 64
        startDate:
          type: string
          format: date
        firstDayTimes:
          type: array
          items:
            type: string
            pattern: ^([01]\d|2[0-3]):[0-5]\d$
          maxItems: 8
        stoppedAt:
          type:
          - string
          - 'null'
          format: date-time
        previousSchedules:
          type: array
          items:
            $ref: '#/components/schemas/Schedule'
          maxItems: 2000
        active:
          type: boolean
        isArchived:
          type: boolean
      required:
      - active
      - doseAmount
      - doseUnit
      - drugClasses
      - firstDayTimes
      - id
      - isArchived
      - kind
      - modifiedAt
      - name
      - ndc
      - partitions
      - previousSchedules
      - revision
      - startDate
      - stoppedAt
      - timeZone
      - times
      - version
      - weekdays
    MedicationKind:
      enum:
      - oral
      - insulin_basal
      - insulin_bolus
      - insulin_premixed
      - other
      type: string
    MedicationRequest:
      type: object
      description: A request without startDate leaves the schedule history to the
        server.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        name:
          type: string
          minLength: 1
          maxLength: 100
        ndc:
          type: string
          maxLength: 20
        kind:
          $ref: '#/components/schemas/MedicationKind'
        drugClasses:
          type: array
          items:
            $ref: '#/components/schemas/DrugClass'
          maxItems: 22
        doseAmount:
          type: number
          format: double
        doseUnit:
          $ref: '#/components/schemas/DoseUnit'
        times:
          type: array
          items:
            type: string
            pattern: ^([01]\d|2[0-3]):[0-5]\d$
          maxItems: 8
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        startDate:
          type: string
          format: date
        firstDayTimes:
          type: array
          items:
            type: string
            pattern: ^([01]\d|2[0-3]):[0-5]\d$
          maxItems: 8
        stoppedAt:
          type:
          - string
          - 'null'
          format: date-time
        previousSchedules:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleRequest'
          maxItems: 2000
        active:
          type: boolean
        isArchived:
          type: boolean
      required:
      - doseAmount
      - doseUnit
      - kind
      - name
      - times
    MemberDetail:
      type: object
      properties:
        profile:
          $ref: '#/components/schemas/Profile'
        targetChanges:
          type: array
          items:
            $ref: '#/components/schemas/TargetChange'
      required:
      - profile
      - targetChanges
    MemberList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MemberRow'
        next:
          type:
          - string
          - 'null'
          description: 'Always null: the list is one page.'
      required:
      - next
      - results
    MemberRisk:
      enum:
      - lows
      - very_highs
      - silence
      type: string
    MemberRow:
      type: object
      description: Glucose counts cover the member's last 7 local dates.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
          format: email
        condition:
          oneOf:
          - $ref: '#/components/schemas/Condition'
          - $ref: '#/components/schemas/Null'
        currentWeek:
          type:
          - integer
          - 'null'
        waitingSince:
          type:
          - string
          - 'null'
          format: date-time
        isNew:
          type: boolean
          description: This coach has not written to the member yet.
        lastMessage:
          oneOf:
          - $ref: '#/components/schemas/MessagePreview'
          - type: 'null'
        readingCount:
          type: integer
        inRangeCount:
          type: integer
        lowEpisodeCount:
          type: integer
        hasSevereLow:
          type: boolean
        veryHighCount:
          type: integer
        silentDayCount:
          type: integer
        weightLossPercent:
          type:
          - number
          - 'null'
          format: double
        risks:
          type: array
          items:
            $ref: '#/components/schemas/MemberRisk'
      required:
      - condition
      - currentWeek
      - displayName
      - email
      - hasSevereLow
      - id
      - inRangeCount
      - isNew
      - lastMessage
      - lowEpisodeCount
      - readingCount
      - risks
      - silentDayCount
      - veryHighCount
      - waitingSince
      - weightLossPercent
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
        clientId:
          type:
          - string
          - 'null'
          readOnly: true
        senderId:
          type:
          - string
          - 'null'
          format: uuid
        senderKind:
          $ref: '#/components/schemas/SenderKind'
        senderName:
          type: string
          maxLength: 80
        text:
          type: string
          maxLength: 2000
        imageUrl:
          type:
          - string
          - 'null'
        imageAspectRatio:
          type:
          - number
          - 'null'
          format: double
        title:
          type: string
          maxLength: 80
        rule:
          type: string
          maxLength: 64
        isSafety:
          type: boolean
        action:
          oneOf:
          - $ref: '#/components/schemas/MessageAction'
          - type: 'null'
          readOnly: true
        sentAt:
          type: string
          format: date-time
        readAt:
          type:
          - string
          - 'null'
          format: date-time
        signature:
          type:
          - string
          - 'null'
          readOnly: true
          description: For POST /messages/recover. Null for an automatic message.
      required:
      - action
      - clientId
      - id
      - imageAspectRatio
      - imageUrl
      - isSafety
      - readAt
      - rule
      - senderId
      - senderKind
      - senderName
      - sentAt
      - sequence
      - signature
      - text
      - threadId
      - title
    MessageAction:
      type: object
      properties:
        label:
          type: string
        route:
          type: string
          description: A route of the app.
      required:
      - label
      - route
    MessageCopyRequest:
      type: object
      description: The signed fields of a message, as the server sent them.
      properties:
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        clientId:
          type:
          - string
          - 'null'
          minLength: 1
        senderId:
          type:
          - string
          - 'null'
          format: uuid
        senderKind:
          $ref: '#/components/schemas/SenderKind'
        senderName:
          type: string
        text:
          type: string
        imageUrl:
          type:
          - string
          - 'null'
          minLength: 1
        sentAt:
          type: string
          format: date-time
        signature:
          type:
          - string
          - 'null'
          minLength: 1
      required:
      - clientId
      - id
      - imageUrl
      - senderId
      - senderKind
      - senderName
      - sentAt
      - signature
      - text
      - threadId
    MessagePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type:
          - integer
          - 'null'
        thread:
          $ref: '#/components/schemas/Thread'
      required:
      - next
      - results
      - thread
    MessagePreview:
      type: object
      properties:
        text:
          type: string
          description: Empty for a photo without text.
        senderKind:
          $ref: '#/components/schemas/SenderKind'
        sentAt:
          type: string
          format: date-time
      required:
      - senderKind
      - sentAt
      - text
    NewMessageRequest:
      type: object
      properties:
        threadId:
          type: string
          format: uuid
          description: Defaults to the member's own thread.
        clientId:
          type: string
          minLength: 1
          description: A repeated id returns the stored message.
          maxLength: 64
        text:
          type: string
        imageUrl:
          type:
          - string
          - 'null'
          minLength: 1
    'Null':
      type: 'null'
    OffScaleDisplay:
      enum:
      - lo
      - hi
      type: string
    OffScaleReading:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        version:
          type: string
          readOnly: true
        revision:
          type: integer
          readOnly: true
        modifiedAt:
          type: string
          format: date-time
          readOnly: true
        partitions:
          type: array
          items:
            type: string
          readOnly: true
        localDate:
          type: string
          format: date
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
        display:
          $ref: '#/components/schemas/OffScaleDisplay'
        takenAt:
          type: string
          format: date-time
        note:
          type: string
          maxLength: 500
        lowCause:
          oneOf:
          - $ref: '#/components/schemas/LowCause'
          - $ref: '#/components/schemas/Blank'
      required:
      - display
      - id
      - localDate
      - lowCause
      - modifiedAt
      - note
      - partitions
      - revision
      - takenAt
      - utcOffsetMinutes
      - version
    OffScaleReadingRequest:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        localDate:
          type: string
          format: date
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
        display:
          $ref: '#/components/schemas/OffScaleDisplay'
        takenAt:
          type: string
          format: date-time
        note:
          type: string
          maxLength: 500
        lowCause:
          oneOf:
          - $ref: '#/components/schemas/LowCause'
          - $ref: '#/components/schemas/Blank'
      required:
      - display
      - takenAt
    OperationAction:
      enum:
      - upsert
      - delete
      type: string
    OperationRequest:
      type: object
      properties:
        collection:
          $ref: '#/components/schemas/Collection'
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        action:
          $ref: '#/components/schemas/OperationAction'
        version:
          type: string
          pattern: ^[ -~]{1,36}$
        modifiedAt:
          type: string
          format: date-time
        baseVersions:
          type: array
          items:
            type: string
            pattern: ^[ -~]{1,36}$
          maxItems: 1000
        data:
          type:
          - object
          - 'null'
          additionalProperties: true
      required:
      - action
      - collection
      - id
      - modifiedAt
      - version
    OperationResult:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/OperationStatus'
        error:
          $ref: '#/components/schemas/ApiError'
      required:
      - status
    OperationStatus:
      enum:
      - applied
      - superseded
      - refused
      type: string
    PaginatedActivityList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Activity'
        next:
          type:
          - string
          - 'null'
    PaginatedCoachNoteList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CoachNote'
        next:
          type:
          - string
          - 'null'
    PaginatedCustomFoodList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CustomFood'
        next:
          type:
          - string
          - 'null'
    PaginatedDeviceList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Device'
        next:
          type:
          - string
          - 'null'
    PaginatedDoseLogList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DoseLog'
        next:
          type:
          - string
          - 'null'
    PaginatedFavouriteFoodList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FavouriteFood'
        next:
          type:
          - string
          - 'null'
    PaginatedFoodLogList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FoodLog'
        next:
          type:
          - string
          - 'null'
    PaginatedGlucoseReadingList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/GlucoseReading'
        next:
          type:
          - string
          - 'null'
    PaginatedLessonProgressList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LessonProgress'
        next:
          type:
          - string
          - 'null'
    PaginatedMealPlanEntryList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MealPlanEntry'
        next:
          type:
          - string
          - 'null'
    PaginatedMedicationList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Medication'
        next:
          type:
          - string
          - 'null'
    PaginatedOffScaleReadingList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OffScaleReading'
        next:
          type:
          - string
          - 'null'
    PaginatedReportList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Report'
        next:
          type:
          - string
          - 'null'
    PaginatedSavedReplyList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SavedReply'
        next:
          type:
          - string
          - 'null'
    PaginatedVitalReadingList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/VitalReading'
        next:
          type:
          - string
          - 'null'
    PatchedProfileRequest:
      type: object
      properties:
        condition:
          oneOf:
          - $ref: '#/components/schemas/Condition'
          - $ref: '#/components/schemas/Null'
        birthYear:
          type:
          - integer
          - 'null'
          maximum: 2200
          minimum: 1900
        sex:
          oneOf:
          - $ref: '#/components/schemas/Sex'
          - $ref: '#/components/schemas/Null'
        heightCm:
          type:
          - number
          - 'null'
          format: double
          maximum: 250
          minimum: 100
        startWeightKg:
          type:
          - number
          - 'null'
          format: double
          maximum: 300
          minimum: 30
        displayName:
          type: string
          maxLength: 60
        glucoseUnit:
          $ref: '#/components/schemas/GlucoseUnit'
        weightUnit:
          $ref: '#/components/schemas/WeightUnit'
        heightUnit:
          $ref: '#/components/schemas/HeightUnit'
        hba1cUnit:
          $ref: '#/components/schemas/Hba1cUnit'
        region:
          $ref: '#/components/schemas/Region'
        diet:
          $ref: '#/components/schemas/Diet'
        hasMeter:
          type: boolean
        maternityStatus:
          $ref: '#/components/schemas/MaternityStatus'
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        country:
          oneOf:
          - type: string
            pattern: ^[A-Z]{2}$
            maxLength: 2
          - type: string
            maxLength: 0
        emergencyNumber:
          oneOf:
          - type: string
            pattern: ^\+?[0-9]{2,15}$
            maxLength: 16
          - type: string
            maxLength: 0
        privacyAccepted:
          type: boolean
        stepGoal:
          type: integer
          maximum: 30000
          minimum: 1000
        dailyCarbG:
          type: integer
          maximum: 400
          minimum: 50
        weeklyActivityMinutes:
          type: integer
          maximum: 900
          minimum: 30
        tipTime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        tipRemindersEnabled:
          type: boolean
        doseRemindersEnabled:
          type: boolean
        replyAlertsEnabled:
          type: boolean
        notificationDetailsEnabled:
          type: boolean
        largeText:
          type: boolean
    PatchedTargetsRequest:
      type: object
      properties:
        stepGoal:
          type: integer
          maximum: 30000
          minimum: 1000
        dailyCarbG:
          type: integer
          maximum: 400
          minimum: 50
        weeklyActivityMinutes:
          type: integer
          maximum: 900
          minimum: 30
        coachGoalWeightKg:
          type:
          - number
          - 'null'
          format: double
          maximum: 300
          minimum: 30
    PhotoRequest:
      type: object
      properties:
        threadId:
          type: string
          format: uuid
          description: Defaults to the member's own thread.
        file:
          type: string
          format: binary
      required:
      - file
    Portion:
      type: object
      properties:
        label:
          type: string
        grams:
          type: number
          format: double
      required:
      - grams
      - label
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        tier:
          allOf:
          - $ref: '#/components/schemas/Tier'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        coachGoalWeightKg:
          type:
          - number
          - 'null'
          format: double
          readOnly: true
        coachId:
          type:
          - string
          - 'null'
          format: uuid
          readOnly: true
        isOnboarded:
          type: boolean
          readOnly: true
        enrolment:
          oneOf:
          - $ref: '#/components/schemas/Enrolment'
          - type: 'null'
          readOnly: true
        goalWeightKg:
          type:
          - number
          - 'null'
          format: double
          readOnly: true
        condition:
          oneOf:
          - $ref: '#/components/schemas/Condition'
          - $ref: '#/components/schemas/Null'
        birthYear:
          type:
          - integer
          - 'null'
          maximum: 2200
          minimum: 1900
        sex:
          oneOf:
          - $ref: '#/components/schemas/Sex'
          - $ref: '#/components/schemas/Null'
        heightCm:
          type:
          - number
          - 'null'
          format: double
          maximum: 250
          minimum: 100
        startWeightKg:
          type:
          - number
          - 'null'
          format: double
          maximum: 300
          minimum: 30
        displayName:
          type: string
          maxLength: 60
        glucoseUnit:
          $ref: '#/components/schemas/GlucoseUnit'
        weightUnit:
          $ref: '#/components/schemas/WeightUnit'
        heightUnit:
          $ref: '#/components/schemas/HeightUnit'
        hba1cUnit:
          $ref: '#/components/schemas/Hba1cUnit'
        region:
          $ref: '#/components/schemas/Region'
        diet:
          $ref: '#/components/schemas/Diet'
        hasMeter:
          type: boolean
        maternityStatus:
          $ref: '#/components/schemas/MaternityStatus'
        timeZone:
          type: string
          maxLength: 64
        country:
          oneOf:
          - type: string
            pattern: ^[A-Z]{2}$
            maxLength: 2
          - type: string
            maxLength: 0
        emergencyNumber:
          oneOf:
          - type: string
            pattern: ^\+?[0-9]{2,15}$
            maxLength: 16
          - type: string
            maxLength: 0
        privacyAccepted:
          type: boolean
        stepGoal:
          type: integer
          maximum: 30000
          minimum: 1000
        dailyCarbG:
          type: integer
          maximum: 400
          minimum: 50
        weeklyActivityMinutes:
          type: integer
          maximum: 900
          minimum: 30
        tipTime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        tipRemindersEnabled:
          type: boolean
        doseRemindersEnabled:
          type: boolean
        replyAlertsEnabled:
          type: boolean
        notificationDetailsEnabled:
          type: boolean
        largeText:
          type: boolean
      required:
      - birthYear
      - coachGoalWeightKg
      - coachId
      - condition
      - country
      - createdAt
      - dailyCarbG
      - diet
      - displayName
      - doseRemindersEnabled
      - email
      - emergencyNumber
      - enrolment
      - glucoseUnit
      - goalWeightKg
      - hasMeter
      - hba1cUnit
      - heightCm
      - heightUnit
      - id
      - isOnboarded
      - largeText
      - maternityStatus
      - notificationDetailsEnabled
      - privacyAccepted
      - region
      - replyAlertsEnabled
      - role
      - sex
      - startWeightKg
      - stepGoal
      - tier
      - timeZone
      - tipRemindersEnabled
      - tipTime
      - weeklyActivityMinutes
      - weightUnit
    PushRequest:
      type: object
      properties:
        epoch:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 64
        isRestore:
          type: boolean
        operations:
          type: array
          items:
            $ref: '#/components/schemas/OperationRequest'
      required:
      - operations
    PushResult:
      type: object
      properties:
        epoch:
          type: string
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperationResult'
        records:
          $ref: '#/components/schemas/RecordSet'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
      required:
      - epoch
      - records
      - results
      - tombstones
    QuizQuestion:
      type: object
      description: 'Refuses unknown keys: a misspelt "audience" would show a passage
        to every member.'
      properties:
        prompt:
          type: string
        options:
          type: array
          items:
            type: string
          maxItems: 4
          minItems: 3
        correctIndex:
          type: integer
          minimum: 0
        explanation:
          type: string
      required:
      - correctIndex
      - explanation
      - options
      - prompt
    ReceiptRequest:
      type: object
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 100000
      required:
      - receipt
    RecentRecords:
      type: object
      properties:
        records:
          $ref: '#/components/schemas/RecordSet'
      required:
      - records
    Recipe:
      type: object
      properties:
        id:
          type: string
          maxLength: 80
          pattern: ^[-a-zA-Z0-9_]+$
        title:
          type: string
          maxLength: 120
        region:
          $ref: '#/components/schemas/Region'
        meals:
          type: array
          items:
            $ref: '#/components/schemas/Meal'
        diets:
          type: array
          items:
            $ref: '#/components/schemas/Diet'
        tags:
          type: array
          items:
            $ref: '#/components/schemas/RecipeTag'
        minutes:
          type: integer
          maximum: 32767
          minimum: 0
        servings:
          type: integer
          maximum: 32767
          minimum: 0
        servingG:
          type: number
          format: double
          description: Weight of one serving's ingredients before cooking.
        kcal:
          type: number
          format: double
        carbsG:
          type: number
          format: double
        proteinG:
          type: number
          format: double
        fatG:
          type: number
          format: double
        fiberG:
          type:
          - number
          - 'null'
          format: double
        ingredients:
          type: array
          items:
            type: string
          readOnly: true
        ingredientAmounts:
          type: array
          items:
            $ref: '#/components/schemas/RecipeIngredient'
        steps:
          type: array
          items:
            type: string
      required:
      - carbsG
      - diets
      - fatG
      - fiberG
      - id
      - ingredientAmounts
      - ingredients
      - kcal
      - meals
      - minutes
      - proteinG
      - region
      - servingG
      - servings
      - steps
      - tags
      - title
    RecipeCollection:
      type: object
      properties:
        recipes:
          type: array
          items:
            $ref: '#/components/schemas/Recipe'
      required:
      - recipes
    RecipeIngredient:
      type: object
      properties:
        key:
          type: string
        name:
          type: string
        aisle:
          $ref: '#/components/schemas/Aisle'
        grams:
          type: number
          format: double
        measure:
          oneOf:
          - $ref: '#/components/schemas/HouseholdMeasure'
          - type: 'null'
      required:
      - aisle
      - grams
      - key
      - measure
      - name
    RecipeTag:
      enum:
      - vegan
      - vegetarian
      - quick
      - high_fibre
      - low_carb
      type: string
    RecordSet:
      type: object
      properties:
        glucose:
          type: array
          items:
            $ref: '#/components/schemas/GlucoseReading'
        offScaleReadings:
          type: array
          items:
            $ref: '#/components/schemas/OffScaleReading'
        medications:
          type: array
          items:
            $ref: '#/components/schemas/Medication'
        doseLogs:
          type: array
          items:
            $ref: '#/components/schemas/DoseLog'
        vitals:
          type: array
          items:
            $ref: '#/components/schemas/VitalReading'
        activities:
          type: array
          items:
            $ref: '#/components/schemas/Activity'
        foodLogs:
          type: array
          items:
            $ref: '#/components/schemas/FoodLog'
        customFoods:
          type: array
          items:
            $ref: '#/components/schemas/CustomFood'
        favouriteFoods:
          type: array
          items:
            $ref: '#/components/schemas/FavouriteFood'
        mealPlan:
          type: array
          items:
            $ref: '#/components/schemas/MealPlanEntry'
        progress:
          type: array
          items:
            $ref: '#/components/schemas/LessonProgress'
        reports:
          type: array
          items:
            $ref: '#/components/schemas/Report'
    RecoveryRequest:
      type: object
      properties:
        messages:
          type: array
          items:
            $ref: '#/components/schemas/MessageCopyRequest'
          maxItems: 300
      required:
      - messages
    RecoveryResult:
      type: object
      properties:
        recoveredCount:
          type: integer
      required:
      - recoveredCount
    Region:
      enum:
      - us
      - intl
      - south_asia
      - singapore
      type: string
    RegionExamples:
      type: object
      properties:
        us:
          type: array
          items:
            type: string
        intl:
          type: array
          items:
            type: string
        south_asia:
          type: array
          items:
            type: string
        singapore:
          type: array
          items:
            type: string
      required:
      - intl
      - singapore
      - south_asia
      - us
    Report:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        version:
          type: string
          readOnly: true
        revision:
          type: integer
          readOnly: true
        modifiedAt:
          type: string
          format: date-time
          readOnly: true
        partitions:
          type: array
          items:
            type: string
          readOnly: true
        rangeStart:
          type: string
          format: date
        rangeEnd:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        fileUri:
          type: string
          maxLength: 2000
        questions:
          type: string
          maxLength: 500
      required:
      - createdAt
      - fileUri
      - id
      - modifiedAt
      - partitions
      - questions
      - rangeEnd
      - rangeStart
      - revision
      - version
    ReportRequest:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        rangeStart:
          type: string
          format: date
        rangeEnd:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        fileUri:
          type: string
          maxLength: 2000
        questions:
          type: string
          maxLength: 500
      required:
      - createdAt
      - rangeEnd
      - rangeStart
    Resolution:
      type: object
      properties:
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
        previousSequence:
          type: integer
          readOnly: true
          description: Send this as sequence to undo the request.
      required:
      - previousSequence
      - sequence
    ResolutionRequest:
      type: object
      properties:
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - sequence
    Role:
      enum:
      - member
      - coach
      type: string
    SavedReply:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        text:
          type: string
          maxLength: 2000
      required:
      - createdAt
      - id
      - text
    SavedReplyRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - text
    Schedule:
      type: object
      description: An amount and its timing, in force from startDate until the next
        schedule or stoppedAt.
      properties:
        doseAmount:
          type: number
          format: double
        doseUnit:
          $ref: '#/components/schemas/DoseUnit'
        times:
          type: array
          items:
            type: string
            pattern: ^([01]\d|2[0-3]):[0-5]\d$
          maxItems: 8
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
        timeZone:
          type: string
        startDate:
          type: string
          format: date
        firstDayTimes:
          type: array
          items:
            type: string
            pattern: ^([01]\d|2[0-3]):[0-5]\d$
          maxItems: 8
        stoppedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - doseAmount
      - doseUnit
      - firstDayTimes
      - startDate
      - stoppedAt
      - timeZone
      - times
      - weekdays
    ScheduleRequest:
      type: object
      description: An amount and its timing, in force from startDate until the next
        schedule or stoppedAt.
      properties:
        doseAmount:
          type: number
          format: double
        doseUnit:
          $ref: '#/components/schemas/DoseUnit'
        times:
          type: array
          items:
            type: string
            pattern: ^([01]\d|2[0-3]):[0-5]\d$
          maxItems: 8
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
        timeZone:
          type: string
          minLength: 1
        startDate:
          type: string
          format: date
        firstDayTimes:
          type: array
          items:
            type: string
            pattern: ^([01]\d|2[0-3]):[0-5]\d$
          maxItems: 8
        stoppedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - doseAmount
      - doseUnit
      - firstDayTimes
      - startDate
      - stoppedAt
      - timeZone
      - times
      - weekdays
    SenderKind:
      enum:
      - coach
      - member
      - auto
      type: string
    Sex:
      enum:
      - female
      - male
      - other
      type: string
    Subscription:
      type: object
      description: The subscription's fields are null for a member who has never had
        premium.
      properties:
        tier:
          $ref: '#/components/schemas/Tier'
        coach:
          oneOf:
          - $ref: '#/components/schemas/AssignedCoach'
          - type: 'null'
        hasCoachCapacity:
          type: boolean
        status:
          oneOf:
          - $ref: '#/components/schemas/SubscriptionStatus'
          - $ref: '#/components/schemas/Null'
        providedBy:
          oneOf:
          - $ref: '#/components/schemas/SubscriptionSource'
          - $ref: '#/components/schemas/Null'
        currentPeriodEnd:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - coach
      - currentPeriodEnd
      - hasCoachCapacity
      - providedBy
      - status
      - tier
    SubscriptionSource:
      enum:
      - store
      - operator
      type: string
    SubscriptionStatus:
      enum:
      - active
      - past_due
      - canceled
      type: string
    TargetChange:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        coachName:
          type: string
          maxLength: 80
        description:
          type: string
          readOnly: true
        changedAt:
          type: string
          format: date-time
      required:
      - changedAt
      - coachName
      - description
      - id
    Thread:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Equals the member's id.
        coach:
          oneOf:
          - $ref: '#/components/schemas/AssignedCoach'
          - type: 'null'
        canSend:
          type: boolean
        hasLapsed:
          type: boolean
        lastSequence:
          type: integer
        waitingSince:
          type:
          - string
          - 'null'
          format: date-time
          description: The time of the member's oldest message that awaits a reply.
        memberReadSequence:
          type: integer
        coachReadSequence:
          type: integer
      required:
      - canSend
      - coach
      - coachReadSequence
      - hasLapsed
      - id
      - lastSequence
      - memberReadSequence
      - waitingSince
    Tier:
      enum:
      - free
      - premium
      type: string
    Tip:
      type: object
      description: 'Refuses unknown keys: a misspelt "audience" would show a passage
        to every member.'
      properties:
        id:
          type: string
        day:
          type: integer
          description: The programme day, from 1.
        text:
          type: string
        kind:
          allOf:
          - $ref: '#/components/schemas/TipKind'
          default: tip
        condition:
          oneOf:
          - $ref: '#/components/schemas/Condition'
          - $ref: '#/components/schemas/Null'
        audience:
          type: array
          items:
            $ref: '#/components/schemas/AudienceTag'
        link:
          oneOf:
          - $ref: '#/components/schemas/ContentLink'
          - $ref: '#/components/schemas/Null'
      required:
      - audience
      - condition
      - day
      - id
      - kind
      - link
      - text
    TipCatalog:
      type: object
      properties:
        tips:
          type: array
          items:
            $ref: '#/components/schemas/Tip'
      required:
      - tips
    TipKind:
      enum:
      - tip
      - nudge
      - tutorial
      type: string
    Token:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    Tombstone:
      type: object
      properties:
        collection:
          $ref: '#/components/schemas/Collection'
        id:
          type: string
          maxLength: 128
        version:
          type: string
          maxLength: 36
        revision:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
        modifiedAt:
          type: string
          format: date-time
        partitions:
          type: array
          items:
            type: string
      required:
      - collection
      - id
      - modifiedAt
      - partitions
      - revision
      - version
    Upload:
      type: object
      properties:
        url:
          type: string
        width:
          type: integer
          maximum: 32767
          minimum: 0
        height:
          type: integer
          maximum: 32767
          minimum: 0
      required:
      - height
      - url
      - width
    VerificationRequest:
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
          maxLength: 32
        deviceName:
          type: string
          maxLength: 1000
      required:
      - code
      - email
    VideoLink:
      type: object
      properties:
        path:
          type: string
          description: Relative to the API address. It needs no token.
      required:
      - path
    VitalReading:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        version:
          type: string
          readOnly: true
        revision:
          type: integer
          readOnly: true
        modifiedAt:
          type: string
          format: date-time
          readOnly: true
        partitions:
          type: array
          items:
            type: string
          readOnly: true
        localDate:
          type: string
          format: date
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
        type:
          $ref: '#/components/schemas/VitalType'
        value1:
          type: number
          format: double
        value2:
          type:
          - number
          - 'null'
          format: double
        recordedAt:
          type: string
          format: date-time
        source:
          $ref: '#/components/schemas/VitalSource'
      required:
      - id
      - localDate
      - modifiedAt
      - partitions
      - recordedAt
      - revision
      - source
      - type
      - utcOffsetMinutes
      - value1
      - value2
      - version
    VitalReadingRequest:
      type: object
      description: |-
        Base of a record's serializer. Meta.fields lists the type's own fields only.

        Reads bypass to_representation for speed, so every field must map to one model column. A
        JSONField column stores its field's wire representation.
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_:.-]{1,128}$
        localDate:
          type: string
          format: date
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -840
        type:
          $ref: '#/components/schemas/VitalType'
        value1:
          type: number
          format: double
        value2:
          type:
          - number
          - 'null'
          format: double
        recordedAt:
          type: string
          format: date-time
        source:
          $ref: '#/components/schemas/VitalSource'
      required:
      - recordedAt
      - type
      - value1
    VitalSource:
      enum:
      - manual
      - device
      type: string
    VitalType:
      enum:
      - weight
      - hba1c
      - bp
      - steps
      type: string
    WeightUnit:
      enum:
      - kg
      - lb
      type: string
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
