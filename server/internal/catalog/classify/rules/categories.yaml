# The keywords are model-labelled. docs/catalogue.md has the syntax.
# After changing a `taxonomy` list, run gentaxonomy.

# When the keywords of several categories match, the first category wins. Food comes last because its
# words also name colours, scents and purposes ("coffee mug"). A product that gets its category by
# keyword or by default also gets the category's `interests`.
categories:
  - slug: experiences
    taxonomy: [499969]
    keywords: >
      erlebnis erlebnisse erlebnisgutschein* erlebnisgeschenk* erlebnisbox *kurs *kurse *workshop *seminar
      weinprobe bierprobe *verkostung *tasting *ballonfahrt *rundflug *fallschirmsprung tandemsprung
      tandemflug gleitschirmflug *stadtführung brauereiführung *rundfahrt *wochenende *kurzurlaub kurztrip
      städtereise* städtetrip übernachtung* *eintrittskarte* konzertkarte* konzertticket* theaterkarte*
      kinogutschein* wellnessgutschein* reisegutschein* hotelgutschein* restaurantgutschein*
      konzertgutschein* massagegutschein* krimidinner wellnesstag tageskarte jahreskarte fotoshooting*
      alpakawanderung kanutour kajaktour stadiontour stadionführung segeltörn escape_room light_dinner
      experiences experience_day experience_voucher gift_experience masterclass cooking_class spa_day
      balloon_ride balloon_flight skydive skydiving guided_tour city_break weekend_break tickets
    exceptions: diskurs konkurs exkurs tasting_set tasting_box tasting_glas tasting_glass
  - slug: books
    taxonomy: [784, 886]
    interests: [reading]
    keywords: >
      *buch *bücher *roman *romane *krimi *krimis thriller bildband *ratgeber *reiseführer wanderführer
      *biografie* *biographie* *atlas *lexikon gedichtband gedichte erzählungen belletristik *literatur comic
      comics manga zeitschrift* book books novel novels cookbook* guidebook* audiobook* paperback hardback
      biography memoir poetry fiction boek boeken magazines
    exceptions: >
      *notizbuch *notizbücher *tagebuch *tagebücher gästebuch skizzenbuch skizzenbücher malbuch fotobuch sparbuch
      roman_blind roman_blinds roman_numerals book_light book_stand book_case book_reader book_readers book_lights
      adressbuch adressbücher
  - slug: toys_games
    taxonomy: [1239, 1279, 537, 33, 35, 5999, 7160]
    keywords: >
      *spielzeug* spielwaren *puzzle* *spiel *spiele schach schachbrett kuscheltier* plüschtier* stofftier*
      teddybär* *puppe puppenhaus *bausteine bauklötze *baukasten experimentierkasten zauberkasten *rassel
      beißring* greifling* spieluhr schmusetuch kugelbahn murmelbahn *eisenbahn modellauto* spielfigur* spielzelt
      spielküche spielset spielkarten schaukelpferd laufrad lenkdrachen lego playmobil duplo toy toys jigsaw* game
      games chess doll dolls playset teddy_bear building_blocks action_figure rattle teether playing_cards
      speelgoed *rasseln spieluhren schnuller* spielbogen lauflernwagen spielhaus sandkasten bällebad
      spielfahrzeug* rutschauto kreisel kaufladen rattles playhouse play_mat zauberwürfel knete schleich tonie
      tonies toniebox hörfigur* badeente* plushie* train_set magic_tricks
    exceptions: >
      beispiel beispiele hörspiel hörspiele windspiel wasserspiel farbspiel farbenspiel lichtspiel schneiderpuppe
      hundespielzeug* katzenspielzeug* dog_toy dog_toys cat_toy cat_toys windspiele vogelspielzeug game_console
      game_consoles game_controller game_controllers
  - slug: music_movies
    taxonomy: [855, 839, 54, 55, 887]
    keywords: >
      *schallplatte* dvd dvds bluray blu_ray cds audio_cd vinyl_lp hörspiel hörspiele musikinstrument*
      *gitarre *gitarren ukulele* *klavier geige *flöte mundharmonika kalimba cajon schlagzeug notenheft
      soundtrack filme spielfilm* guitar guitars violin harmonica drum_kit vinyl_record vinyl_records
      sheet_music musical_instruments movie movies
    exceptions: sektflöte champagnerflöte
  - slug: sports_outdoors
    taxonomy: [988]
    keywords: >
      sportartikel sportgerät* sportausrüstung *zelt *zelte *schlafsack isomatte* camping* trekking* wanderstöcke
      wanderstock wanderrucksack* wanderschuh* wandersocken wandern stirnlampe* kompass taschenmesser yoga*
      meditationskissen *hantel* fitnessband fitnessmatte fitnessgerät* faszienrolle springseil *fahrrad* rennrad*
      radtrikot laufschuh* fußball* basketball volleyball *schläger tischtennis* schnorchel* schwimmbrille
      tauchermaske kajak* surfbrett skibrille skihelm schlitten schlittschuh* snowboard* skateboard* kletter*
      angelrute tent tents sleeping_bag hiking headlamp dumbbell* kettlebell* pilates resistance_bands foam_roller
      bicycle* bike bikes cycling running_shoes football soccer racket snorkel* kayak* surfboard* ski_goggles
      sporting_goods sports_equipment boxhandschuh* torwarthandschuh* schneeschuh* golfbälle golftasche skier
      slackline boxing_gloves golf_bag golf_balls fishing_rod skis snowshoe*
    exceptions: babyschlafsack spielzelt vereinzelt
  - slug: kitchen
    taxonomy: [638]
    keywords: >
      küche küchen* *pfanne *pfannen *kanne *tasse *tassen *becher kochtopf* topfset bräter wok *messer
      messerblock messerset *schneidebrett servierbrett *besteck* geschirr* *teller *schüssel* *gläser weinglas
      bierglas trinkglas whiskyglas *karaffe *dekanter korkenzieher flaschenöffner *backform* springform
      auflaufform nudelholz ausstech* *mühle mörser *schürze *grill grillzange grillzubehör pizzastein
      wasserkocher toaster *mixer waffeleisen fondue* raclette* *fritteuse kaffeemaschine* *vollautomat*
      kaffeebereiter espressokocher espressomaschine* siebträger* milchaufschäumer nudelmaschine teesieb
      teeservice trinkflasche* thermosflasche* brotdose lunchbox cocktailshaker kitchen* cookware bakeware
      tableware dinnerware pan pans saucepan* skillet mug mugs teapot* kettle knife knives cutlery chopping_board
      cutting_board wine_glass wine_glasses decanter corkscrew blender apron coffee_maker coffee_machine
      coffee_grinder espresso_machine french_press milk_frother water_bottle keuken* espressomachine*
      *koffieappara* koffiezetappara* koffiemachine* koffiemolen* padmachine* melkopschuimer* *kannen *mühlen
      teesiebe gewürzregal* brotkasten kühltasche* topflappen tafelgeschirr tablett barware tea_strainer
      tea_infuser spice_rack untersetzer frühstücksbrett* picknickkorb coaster coasters picnic_basket
    exceptions: >
      *durchmesser pulsmesser höhenmesser entfernungsmesser rasiermesser *hersteller darsteller bestseller
      aufsteller aschenbecher zahnputzbecher würfelbecher gießkanne windmühle ferngläser brillengläser peter_pan
      belichtungsmesser lichtmesser geschwindigkeitsmesser audiomixer windmühlen
  - slug: electronics
    taxonomy: [222, 141, 313]
    interests: [technology]
    keywords: >
      *elektronik *kopfhörer *kamera *kameras objektiv *lautsprecher *radio plattenspieler fernseher beamer
      smartphone smartphones handy handys tablet tablets laptop laptops computer monitor *tastatur *ladegerät*
      ladestation powerbank* smartwatch* fitnesstracker fitness_tracker laufuhr *drohne spielkonsole*
      spielekonsole* *controller *headset* fernglas teleskop mikrofon stativ e_reader ebook_reader smart_home
      bluetooth electronics headphones earphones earbuds camera cameras speaker speakers soundbar turntable
      television projector keyboard charger drone binoculars telescope microphone tripod gadget gadgets
      kameratasche* handyhülle* reiseadapter book_reader book_readers game_console game_consoles controllers
    exceptions: camera_bag laptop_bag laptop_rucksack laptop_backpack
  - slug: crafts_stationery
    taxonomy: [16, 922, 94, 95]
    keywords: >
      *notizbuch *notizbücher notizheft* *tagebuch gästebuch skizzenbuch skizzenblock malbuch fotoalbum fotobuch
      füller füllfederhalter füllhalter kugelschreiber *buntstift* bleistift* filzstift* fineliner schreibwaren
      schreibset bürobedarf papeterie briefpapier grußkarte* wandkalender taschenkalender terminplaner lesezeichen
      bastel* aquarell* acrylfarbe* ölfarbe* malkasten malset staffelei künstlerbedarf kalligrafie* kalligraphie*
      handlettering* stricknadel* strickset häkelset häkelnadel* stickset nähset nähmaschine* töpferset
      modelliermasse origami* linolschnitt* stationery sketchbook* notebook journal diary fountain_pen ballpoint
      pencil pencils crayons watercolour* watercolor* easel calligraphy knitting yarn crafts craft_kit
      art_supplies scrapbook* bookmark greeting_card stempel* adressbuch geschenkpapier bookmarks candle_making
      jewelry_making jewellery_making
    exceptions: pencil_skirt pencil_dress eye_pencil lip_pencil brow_pencil
  - slug: home_garden
    taxonomy: [536, 436, 1167, 3650, 2, 2899, 96, 216, 6899]
    keywords: >
      wohnen wohnaccessoire* heimtextil* haushalt* einrichtung *möbel *kissen kissenhülle* *bezug *bezüge *decke
      *decken *plaid quilt *überwurf bettwäsche* *bettlaken *betttuch bettläufer bettbank *bett *matratze* topper
      *handtuch *handtücher badetuch saunatuch *teppich* vorhang gardine* *vase *vasen *kerze *kerzen kerzenhalter
      kerzenständer teelicht* windlicht* laterne *lampe *leuchte lichterkette bilderrahmen wandbild* kunstdruck
      poster wanduhr wecker *spiegel *regal *stuhl *sessel sofa *hocker couchtisch beistelltisch esstisch deko
      dekoration raumduft fußmatte wärmflasche schlafmaske spardose sparschwein garten* *pflanze *pflanzen
      blumentopf übertopf blumenstrauß trockenblumen bonsai saatgut anzuchtset hochbeet gießkanne vogelhaus
      nistkasten insektenhotel hängematte feuerschale *werkzeug* akkuschrauber bohrmaschine tierbedarf hunde*
      katzen* kratzbaum *napf home_accessories home_decor home_garden homeware* furniture cushion* pillow*
      blanket* bedding duvet* bedspread* mattress* towel towels rug rugs curtain* candle candles lamp lamps
      lantern picture_frame wall_art sleep_mask decor gardening planter houseplant* hammock tools toolbox
      pet_supplies dog_toy dog_toys dog_bed cat_toy cat_toys coffee_table *kussen *kussens kussenhoes kussensloop
      beddengoed dekbed* *laken *lakens woondecoratie buchstütze* fußmatten raumdüfte dekofigur* dekoschale*
      schneekugel* sanduhr* traumfänger windspiel girlande* globus mirror mirrors clock clocks vases figurine*
      wreath* doormat* bookend* picture_frames home_fragrance home_fragrances dried_flowers bird_feeder wine_rack
      coat_rack garden_hose cat_food dog_food pet_food leinwandbild* fotorahmen türschild* nachtlicht* rosenbox
      art_print photo_frame night_light reed_diffuser keepsake_box trinket_dish bouquet
    exceptions: >
      hundert* fußbett katzenauge* stirnlampe cushion_foundation plaid_shirt plaid_skirt plaid_scarf makeup_tools
      styling_tools nail_tools
  - slug: fashion_jewelry
    taxonomy: [166, 5181]
    interests: [fashion]
    keywords: >
      mode damenmode herrenmode kindermode babymode *kleidung *schmuck schmuck* *halskette* kette ohrring*
      ohrstecker creolen *armband armreif ring ringe brosche *armbanduhr* damenuhr* herrenuhr* uhren
      manschettenknöpfe *schal *schals halstuch seidentuch *mütze* *handschuhe *gürtel krawatte* *socken *tasche
      *taschen *rucksack *koffer geldbörse* geldbeutel portemonnaie* kulturbeutel sonnenbrille* *shirt *shirts
      *hemd *hemden *bluse *blusen *pullover pulli *jacke *jacken *mantel *weste *kleid *kleider *hose *hosen
      jeans *schuhe *stiefel sandalen pyjama* schlafanzug nachtwäsche unterwäsche strampler* babybody* fashion
      clothing clothes apparel menswear womenswear footwear jewellery jewelry necklace* earring* bracelet* pendant
      brooch watches scarf scarves beanie gloves belt socks handbag* bag bags backpack* suitcase* wallet* purse
      sunglasses blouse* sweater* jumper* hoodie* cardigan* blazer* jacket* coat coats parka dress dresses skirt*
      trousers leggings shorts jumpsuit* shoes boots sneaker* loafer* slippers lingerie loungewear nightwear
      sleepwear pajamas swimwear *kleding jas jassen jurk jurken broek broeken *schoenen laarzen sieraden
      zonnebril* *ketting oorbellen rugzak trui kamerjas culottes dames *armbänder broschen fußkettchen
      schlüsselanhänger haarspange* einstecktuch hosenträger anzug röcke hut hüte bademode pants outerwear
      activewear belts hat hats cufflinks necktie* keychain* keyring* rings anklet*
    exceptions: >
      pauschal *baumschmuck weihnachtsschmuck wandschmuck maultaschen top_coat base_coat tea_bag tea_bags
  - slug: beauty
    taxonomy: [2915]
    interests: [wellness]
    keywords: >
      *kosmetik* parfum* parfüm* eau_de *seife *seifen *creme *serum *shampoo* *duschgel duschschaum *lotion
      *peeling körperöl körperbutter massageöl bartöl badesalz badekugel* badebombe* badezusatz badeöl schaumbad
      gesichts* hautpflege haarpflege körperpflege bartpflege* pflegeset lippenstift* lippenpflege lippenbalsam
      nagellack lidschatten* rasier* haartrockner glätteisen massagegerät beauty cosmetics perfume* fragrance*
      cologne aftershave soap soaps skincare skin_care hair_care moisturiser moisturizer cleanser conditioner
      hand_cream face_cream face_mask body_butter body_oil shower_gel bath_bomb bath_bombs bath_salts lipstick*
      lip_balm mascara makeup make_up nail_polish razor deodorant* fußpflege augenpflege shaving
    exceptions: >
      eiscreme *nusscreme schokocreme nougatcreme pistaziencreme balsamicocreme trüffelcreme parfümfrei*
      air_conditioner
  - slug: food_drink
    taxonomy: [412, 3577]
    keywords: >
      lebensmittel feinkost* delikatess* getränke süßigkeiten süßwaren *schokolade *schokoladen *praline*
      marzipan* nougat* *kekse *gebäck lebkuchen *bonbons fruchtgummi* lakritz* *honig *marmelade *konfitüre
      *aufstrich *nusscreme olivenöl* *essig balsamico* *gewürz* *senf pesto pasta *sauce *saucen *soße *käse
      salami nüsse präsentkorb geschenkkorb *kaffee kaffeebohnen espresso espressobohnen tee tees grüntee
      schwarztee kräutertee früchtetee matcha *wein *weine weinpaket riesling *burgunder merlot chardonnay
      sauvignon primitivo rioja *sekt prosecco champagner crémant *bier *biere spirituosen gin rum
      wodka vodka *likör obstbrand grappa cognac tequila food groceries gourmet chocolate chocolates candy sweets
      biscuits cookies fudge honey jam olive_oil spices cheese hamper coffee tea teas wine wines champagne beer
      beers cider spirits liqueur bourbon brandy single_malt backmischung* *soßen marinade* barolo chianti pinot
      malbec shiraz syrah cabernet tempranillo dornfelder silvaner veltliner lugana cava sherry tawny_port pils ipa
      ale whisky* whiskey* *liköre *schnaps edelbrand weinbrand aperitif cocktail cocktails scotch aperol limoncello
      amaretto ouzo mezcal calvados wermut vermouth absinth obstler *brände
    exceptions: >
      *schwein insekt barbier probier
